import { useFocusEffect } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useState } from 'react';
import { styled } from 'styled-components/native';

import { MarkTile, Tile } from '@/components/product/MarkTile';
import { Chip } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { FormFooter } from '@/components/ui/FormFooter';
import { Wrap } from '@/components/ui/layout';
import { NameEditor } from '@/components/ui/NameEditor';
import { useLocale } from '@/components/ui/useLocale';
import { locationNamed } from '@/services/products/locations';
import { markProducts, relocateProducts } from '@/services/products/marking';
import { stopSelecting, useSelection } from '@/services/state/selection';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';

/** @import { Result } from '@/utils/result' */

const Tiles = styled(FormFooter)`
  flex-direction: row;
  padding: ${space.sm}px ${space.lg}px;
`;

/**
 * After a failure the selection stays, so that the user can try again.
 * @param {Promise<Result<unknown>>} action
 */
async function thenStop(action) {
  const result = await action;
  if (result.ok) stopSelecting();
  return result;
}

/** @param {{ ids: string[], onClose: () => void }} props */
function MoveDialog({ ids, onClose }) {
  const { words } = useLocale();
  const locations = useStore((state) => state.locations);
  return (
    <Dialog title={words.inventory.moveTitle(ids.length)} onCancel={onClose}>
      {locations.length > 0 && (
        <Wrap gap="sm">
          {locations.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              onPress={() => {
                onClose();
                thenStop(relocateProducts(ids, { id, name }));
              }}
            />
          ))}
        </Wrap>
      )}
      <NameEditor
        label={words.fields.newLocation}
        action={words.inventory.moveThere}
        onSubmit={(name) => thenStop(relocateProducts(ids, locationNamed(name)))}
      />
    </Dialog>
  );
}

/** @param {{ ids: string[] }} props */
function Actions({ ids }) {
  const { words } = useLocale();
  const [isMoving, setMoving] = useState(false);
  return (
    <Tiles>
      {
        /** @type {const} */ (['usedUp', 'discarded', 'gaveAway']).map((mark) => (
          <MarkTile key={mark} mark={mark} onPress={() => thenStop(markProducts(ids, mark))} />
        ))
      }
      <Tile
        glyph={MapPin}
        tone="notice"
        label={words.inventory.move}
        onPress={() => setMoving(true)}
      />
      {isMoving && <MoveDialog ids={ids} onClose={() => setMoving(false)} />}
    </Tiles>
  );
}

/** What can be done with the ticked products. Leaving the screen ends the selection. */
export function SelectionBar() {
  const ids = useSelection((state) => state.ids);
  useFocusEffect(useCallback(() => stopSelecting, []));
  return ids && ids.size > 0 && <Actions ids={[...ids]} />;
}
