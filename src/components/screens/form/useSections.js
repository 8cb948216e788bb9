import { useState } from 'react';

import { differingFields, draftOf } from '@/utils/form/draft';
import { sectionOf } from '@/utils/form/fields';

/** @import { Draft } from '@/utils/form/draft' */
/** @import { Section } from '@/utils/form/fields' */

/**
 * Which of the form's optional sections are unfolded: at first, those that hold something.
 * @param {Draft} draft
 */
export function useSections(draft) {
  const [open, setOpen] = useState(() => differingFields(draft, draftOf({})).map(sectionOf));
  return {
    /** @param {Section} section */
    propsOf: (section) => ({
      isOpen: open.includes(section),
      onToggle: () =>
        setOpen(
          open.includes(section) ? open.filter((other) => other !== section) : [...open, section],
        ),
    }),
    /** @param {(keyof Draft)[]} fields */
    reveal: (fields) => setOpen([...open, ...fields.map(sectionOf)]),
  };
}
