import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';

import { Drawing } from '@/components/product/Drawing';
import { SwatchDot } from '@/components/product/SwatchDot';
import { IconButton } from '@/components/ui/Button';
import { Chip, Chips, optionsOf } from '@/components/ui/Chips';
import { Row } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, NO_FILTERS, useInventoryQuery } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { NO_TIERS, TIERS } from '@/utils/product/expiry';
import { FAMILY_NAMES, sampleOf } from '@/utils/product/swatches';
import { TYPE_NAMES, TYPES, typesIn } from '@/utils/product/types';
import { CATEGORIES, STATES } from '@/utils/records/schema';

/** @typedef {Exclude<keyof import('@/utils/inventory/query').Filters, 'isFinished'>} Filter */

const BAR = { paddingHorizontal: space.lg, gap: space.sm };

const Clear = styled(Row)`
  padding-right: ${space.lg}px;
`;

// A hundred locations must not push the list off the screen.
const Options = styled(ScrollView)`
  max-height: 180px;
  padding: 0 ${space.lg}px;
`;

/** @returns {{ filter: Filter, options: import('@/components/ui/Chips').Option<string>[] }[]} */
function useFilterOptions() {
  const { words } = useLocale();
  const locations = useStore((state) => state.locations);
  // With a type chosen, all are listed: its chip must not lose its name.
  const category = useInventoryQuery((query) => (query.type ? null : query.category));
  return [
    { filter: 'category', options: optionsOf(CATEGORIES, words.categories) },
    {
      filter: 'type',
      options: (category ? typesIn(category) : TYPE_NAMES).map((value) => ({
        value,
        label: words.types[value],
        picture: <Drawing category={TYPES[value].category} type={value} size={24} />,
      })),
    },
    {
      filter: 'family',
      options: FAMILY_NAMES.map((value) => ({
        value,
        label: words.families[value],
        picture: <SwatchDot swatch={sampleOf(value)} size={18} />,
      })),
    },
    { filter: 'state', options: optionsOf(STATES, words.states) },
    {
      filter: 'tier',
      options: optionsOf([...TIERS, 'notInTime', 'kept', ...NO_TIERS], {
        ...words.tiers,
        notInTime: words.pace.notInTime,
      }),
    },
    {
      filter: 'locationId',
      options: locations.map(({ id, name }) => ({ value: id, label: name })),
    },
  ];
}

export function FilterBar() {
  const { words } = useLocale();
  const query = useInventoryQuery(useShallow(({ search, sort, ...rest }) => rest));
  const bar = useRef(/** @type {ScrollView | null} */ (null));
  const [open, setOpen] = useState(/** @type {Filter | null} */ (null));
  // Those in force lead, so that none hides products from beyond the screen's edge.
  const filters = useFilterOptions()
    .filter(({ options }) => options.length > 0)
    .sort((a, b) => Number(Boolean(query[b.filter])) - Number(Boolean(query[a.filter])));
  const opened = filters.find(({ filter }) => filter === open);

  /** @param {Partial<Record<Filter, string | null>>} change */
  function apply(change) {
    setOpen(null);
    bar.current?.scrollTo({ x: 0, animated: false });
    changeQuery(/** @type {Partial<typeof query>} */ (change));
  }

  return (
    <>
      <Row gap="xs">
        <ScrollView
          ref={bar}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={BAR}
        >
          {filters.map(({ filter, options }) => {
            const name = words.inventory.filters[filter];
            const chosen = options.find(({ value }) => value === query[filter])?.label;
            return (
              <Chip
                key={filter}
                label={chosen ?? name}
                aria-label={chosen ? `${name}: ${chosen}` : name}
                aria-expanded={open === filter}
                isOn={Boolean(chosen)}
                glyph={open === filter ? ChevronUp : ChevronDown}
                onPress={() => setOpen(open === filter ? null : filter)}
              />
            );
          })}
        </ScrollView>
        {filters.some(({ filter }) => query[filter]) && (
          <Clear>
            <IconButton
              glyph={X}
              fill="accentSoft"
              label={words.inventory.clear}
              onPress={() => apply(NO_FILTERS)}
            />
          </Clear>
        )}
      </Row>
      {opened && (
        <Options keyboardShouldPersistTaps="handled">
          <Chips
            label={words.inventory.filters[opened.filter]}
            options={opened.options}
            value={query[opened.filter]}
            onChange={(value) => apply({ [opened.filter]: value })}
            onClear={() => apply({ [opened.filter]: null })}
          />
        </Options>
      )}
    </>
  );
}
