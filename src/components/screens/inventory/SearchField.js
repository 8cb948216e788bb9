import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { styled } from 'styled-components/native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Stack } from '@/components/ui/layout';
import { changeQuery, useInventoryQuery } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { prepareSearch } from '@/utils/inventory/search';
import { LIMITS } from '@/utils/limits';
import { strings } from '@/utils/locale/en';

const Leading = styled(Stack)`
  padding-left: ${space.md}px;
`;

/** @param {string} search */
const setSearch = (search) => changeQuery({ search });

// Made once, so that a key does not draw them again.
const lens = (
  <Leading>
    <Icon glyph={Search} color="muted" />
  </Leading>
);
const clear = (
  <IconButton
    glyph={X}
    color="muted"
    label={strings.inventory.clearSearch}
    onPress={() => setSearch('')}
  />
);

export function SearchField() {
  const search = useInventoryQuery((query) => query.search);
  return (
    <Input
      aria-label={strings.inventory.search}
      placeholder={strings.inventory.searchHint}
      value={search}
      maxLength={LIMITS.shortText}
      onChangeText={setSearch}
      onFocus={() => prepareSearch(useStore.getState().products)}
      autoCapitalize="none"
      returnKeyType="search"
      before={lens}
      after={search ? clear : null}
    />
  );
}
