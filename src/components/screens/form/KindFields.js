import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Drawing } from '@/components/product/Drawing';
import { Chip, Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { Strip } from '@/components/ui/Strip';
import { useLocale } from '@/components/ui/useLocale';
import { space } from '@/styles/tokens';
import { dotted } from '@/utils/locale/display';
import { knownType, NO_TYPE, typesIn } from '@/utils/product/types';
import { CATEGORIES } from '@/utils/records/schema';

// All four fit one line on a small phone.
const SNUG = { flexGrow: 1, paddingHorizontal: space.xs };
const PICTURED = { paddingLeft: space.xs + 2 };

/**
 * The category and type: one chip where they are known, which opens the choices.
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
  const [isOpen, setOpen] = useState(false);
  if (category && !isOpen) {
    return (
      <Row>
        <Chip
          label={dotted(words.categories[category], type && words.types[type])}
          picture={<Drawing category={category} type={type} size={32} />}
          glyph={ChevronDown}
          aria-expanded={false}
          style={PICTURED}
          onPress={() => setOpen(true)}
        />
      </Row>
    );
  }
  return (
    <Field label={words.fields.category} error={form.errorOf('category')}>
      <Chips
        label={words.fields.category}
        options={optionsOf(CATEGORIES, words.categories)}
        chipStyle={SNUG}
        value={category}
        onChange={(chosen) => {
          setOpen(true);
          form.change({ category: chosen });
        }}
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
