import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { changeQuery, NO_FILTERS, showOnly } from '@/services/state/inventoryQuery';
import { strings } from '@/utils/locale/en';

const clearFilters = () => changeQuery(NO_FILTERS);

/** @param {{ hidden: number }} props How many products the search finds and the filters hide. */
export function NoMatches({ hidden }) {
  const words = strings.inventory;
  return hidden > 0 ? (
    <Message title={words.hiddenTitle} message={words.hidden(hidden)}>
      <Button preset="secondary" label={words.showHidden(hidden)} onPress={clearFilters} />
    </Message>
  ) : (
    <Message title={words.noMatchesTitle} message={words.noMatches}>
      <Button preset="secondary" label={words.showAll} onPress={() => showOnly({})} />
    </Message>
  );
}

/** @param {{ hidden: number }} props */
export function MoreMatches({ hidden }) {
  return (
    <Button preset="plain" label={strings.inventory.showHidden(hidden)} onPress={clearFilters} />
  );
}
