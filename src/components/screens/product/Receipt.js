import Maximize from 'lucide-react-native/icons/maximize-2';

import { MissingPhoto, Photo } from '@/components/product/Photo';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { PhotoLink } from './PhotoLink';

const SIZE = 64;

/** @param {{ id: string, name: string }} props */
export function Receipt({ id, name }) {
  const { words } = useLocale();
  return (
    <PhotoLink id={id} field="receiptPhotoPath">
      <Row gap="md">
        <Photo name={name} size={SIZE} placeholder={<MissingPhoto size={SIZE} />} />
        <Fill>
          <Text>{words.fields.receiptPhotoPath}</Text>
        </Fill>
        <Icon glyph={Maximize} color="accent" />
      </Row>
    </PhotoLink>
  );
}
