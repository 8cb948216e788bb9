import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Chip, Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Stack, Wrap } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, NO_FILTERS, useInventoryQuery } from '@/services/state/inventoryQuery';
import { useFilterOptions } from './useFilterOptions';

const useFilters = () => useInventoryQuery(useShallow(({ search, sort, ...filters }) => filters));

/** @param {{ onClose: () => void }} props */
function FiltersDialog({ onClose }) {
  const { words } = useLocale();
  const query = useFilters();
  const groups = useFilterOptions().filter(({ options }) => options.length > 0);

  /** @type {(filter: import('./useFilterOptions').Filter, value: string | null) => void} */
  function apply(filter, value) {
    onClose();
    changeQuery({ [filter]: value });
  }

  return (
    <Dialog title={words.inventory.filtersTitle} isLong onCancel={onClose}>
      {groups.map(({ filter, options }) => (
        <Stack key={filter} gap="xs">
          <Text preset="label" color="muted">
            {words.inventory.filters[filter]}
          </Text>
          <Chips
            label={words.inventory.filters[filter]}
            options={options}
            value={query[filter]}
            onChange={(value) => apply(filter, value)}
            onClear={() => apply(filter, null)}
          />
        </Stack>
      ))}
    </Dialog>
  );
}

export function FiltersButton() {
  const { words } = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={words.inventory.filtersTitle}
        glyph={SlidersHorizontal}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FiltersDialog onClose={() => setOpen(false)} />}
    </>
  );
}

/** The filters that are on, all in view. A tap takes one off. */
export function ActiveFilters() {
  const { words } = useLocale();
  const query = useFilters();
  const active = useFilterOptions().flatMap(({ filter, options }) =>
    options.filter(({ value }) => value === query[filter]).map(({ label }) => ({ filter, label })),
  );
  if (active.length === 0) return null;
  return (
    <Wrap gap="sm">
      {active.map(({ filter, label }) => (
        <Chip
          key={filter}
          isOn
          label={label}
          aria-label={`${words.inventory.filters[filter]}: ${label}`}
          glyph={X}
          onPress={() => changeQuery({ [filter]: null })}
        />
      ))}
      <Chip label={words.inventory.clear} onPress={() => changeQuery(NO_FILTERS)} />
    </Wrap>
  );
}
