import { useState } from 'react';

import { Drawing } from '@/components/product/Drawing';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import { useLocale } from '@/components/ui/useLocale';
import { space } from '@/styles/tokens';
import { knownType, NO_TYPE, typesIn } from '@/utils/product/types';
import { CATEGORIES } from '@/utils/records/schema';

// All four fit one line on a small phone.
const SNUG = { flexGrow: 1, paddingHorizontal: space.xs };
const PICTURED = { paddingLeft: space.xs + 2 };

/**
 * The category and, once there is one, its types.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function KindFields({ form }) {
  const { words } = useLocale();
  const { category } = form.draft;
  const type = knownType(form.draft.type);
  // The proposed or stored type leads, so that it is in view. A tapped one stays where it is.
  const [leader, setLeader] = useState(type);
  if (!form.hasChosenType && leader !== type) setLeader(type);
  const types = typesIn(category).sort((a, b) => Number(b === leader) - Number(a === leader));
  return (
    <Field label={words.fields.category} error={form.errorOf('category')}>
      <Chips
        label={words.fields.category}
        options={optionsOf(CATEGORIES, words.categories)}
        chipStyle={SNUG}
        value={category}
        onChange={(chosen) => form.change({ category: chosen })}
      />
      {category && (
        <Chips
          key={category}
          layout={Strip}
          chipStyle={PICTURED}
          label={words.fields.type}
          options={types.map((value) => ({
            value,
            label: words.types[value],
            picture: <Drawing category={category} type={value} size={32} />,
          }))}
          value={type}
          onChange={(chosen) => form.change({ category, type: chosen })}
          onClear={() => form.change({ category, type: NO_TYPE })}
        />
      )}
    </Field>
  );
}
