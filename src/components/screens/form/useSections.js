import { useState } from 'react';

import { differingFields, draftOf } from '@/utils/form/draft';
import { sectionOf } from '@/utils/product/fields';

/** @import { Draft } from '@/utils/form/draft' */
/** @import { Section } from '@/utils/product/fields' */

/**
 * Which of the form's optional sections are unfolded: at first, those that hold something of its own.
 * @param {import('@/utils/form/draft').Values} own
 * @param {Draft['category']} category
 * @param {keyof Draft} [awaited] A field that is about to be filled.
 */
export function useSections(own, category, awaited) {
  const sectionHolding = (/** @type {keyof Draft} */ field) => sectionOf(field, category);
  const [open, setOpen] = useState(() =>
    differingFields(draftOf(own), draftOf({ locationId: own.locationId }))
      .concat(awaited ?? [])
      .map(sectionHolding),
  );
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
    reveal: (fields) => setOpen([...open, ...fields.map(sectionHolding)]),
  };
}
