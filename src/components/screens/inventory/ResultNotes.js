import { Shelf } from '@/components/product/Shelf';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, NO_FILTERS, showOnly } from '@/services/state/inventoryQuery';

const clearFilters = () => changeQuery(NO_FILTERS);

/** @param {{ hidden: number }} props How many products the search finds and the filters hide. */
export function NoMatches({ hidden }) {
  const { words } = useLocale();
  return hidden > 0 ? (
    <Message title={words.inventory.hiddenTitle} message={words.inventory.hidden(hidden)}>
      <Button
        preset="secondary"
        label={words.inventory.showHidden(hidden)}
        onPress={clearFilters}
      />
    </Message>
  ) : (
    <Message title={words.inventory.noMatchesTitle} message={words.inventory.noMatches}>
      <Button preset="secondary" label={words.inventory.showAll} onPress={() => showOnly({})} />
    </Message>
  );
}

/** @param {{ hidden: number }} props */
export function MoreMatches({ hidden }) {
  const { words } = useLocale();
  return (
    <Button preset="plain" label={words.inventory.showHidden(hidden)} onPress={clearFilters} />
  );
}

export function AllFinished() {
  const { words } = useLocale();
  return (
    <Message
      picture={<Shelf />}
      title={words.inventory.allFinishedTitle}
      message={words.inventory.allFinished}
    />
  );
}
