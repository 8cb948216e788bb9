import { useState } from 'react';

import { differingFields, draftOf } from '@/utils/form/draft';
import { sectionOf } from '@/utils/product/fields';

/** @import { Draft, Values } from '@/utils/form/draft' */
/** @import { Section } from '@/utils/product/fields' */

/**
 * Which of the form's optional sections are unfolded: at first, those that hold something of its own.
 * @param {Values} own The product being edited, or the scanned barcode.
 * @param {keyof Draft} [awaited] A field that is about to be filled.
 */
export function useSections(own, awaited) {
  const [open, setOpen] = useState(() =>
    differingFields(draftOf(own), draftOf({ locationId: own.locationId }))
      .concat(awaited ?? [])
      .map(sectionOf),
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
    reveal: (fields) => setOpen([...open, ...fields.map(sectionOf)]),
  };
}
