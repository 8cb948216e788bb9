import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';

import { openSystemSettings } from '@/components/navigation/platform';
import { MissingPhoto, Photo } from '@/components/product/Photo';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row, Wrap } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';
import { stagedUri } from '@/services/photos/picking';
import { photoIn } from '@/utils/product/photos';

const SIZE = 88;
const SOURCES = /** @type {const} */ ([
  { source: 'camera', glyph: Camera },
  { source: 'library', glyph: Images },
]);

/** @param {import('./FieldControl').ControlProps & { field: import('@/utils/product/photos').PhotoField }} props */
export function PhotoControl({ form: { reading, photos, change }, field }) {
  const { words, format } = useLocale();
  const name = photoIn(reading.values, field);
  const problem = photos.failure?.fields.includes(field) ? photos.failure.message : undefined;
  return (
    <>
      <Field label={words.fields[field]} error={problem && format.message(problem)}>
        {name && (
          <Row gap="sm">
            <Photo
              name={name}
              stagedUri={stagedUri(name)}
              size={SIZE}
              placeholder={<MissingPhoto size={SIZE} />}
            />
            <IconButton
              glyph={Trash}
              color="red"
              label={words.photos[field].remove}
              onPress={() => change({ [field]: null })}
            />
          </Row>
        )}
        <Wrap gap="sm">
          {SOURCES.map(({ source, glyph }) => (
            <Chip
              key={source}
              glyph={glyph}
              label={words.photos.sources[source]}
              aria-label={words.photos[field][source]}
              onPress={() => photos.pick(field, source)}
            />
          ))}
        </Wrap>
      </Field>
      {problem?.code === 'cameraDenied' && openSystemSettings && (
        <Button
          preset="secondary"
          label={words.actions.openSettings}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
