import { useCallback, useMemo, useRef, useState } from 'react';

import { useStore } from '../../../services/store';
import { readDraft } from '../../../utils/draftReading';
import { formatEntry } from '../../../utils/formats';
import { changeDraft, differingFields, draftOf, prefillDraft } from '../../../utils/productDraft';
import { strings } from '../../../utils/strings';

/** @import { TextInput } from 'react-native' */
/** @import { DateField, Draft, TypedField } from '../../../utils/productDraft' */
/** @import { Product, ProductFields } from '../../../utils/schema' */

/** @typedef {ReturnType<typeof useProductForm>} Form */

/**
 * The form's text, what it reads as, and which of its errors are due to be shown.
 * @param {Product | undefined} original
 * @param {string | undefined} scanned
 */
export function useProductForm(original, scanned) {
  const today = useStore((state) => state.today);
  const [start] = useState(() => draftOf(original ?? { barcode: scanned }));
  const [{ draft, touched }, setState] = useState(() => ({
    draft: start,
    // What a saved product already holds counts as hers, and no lookup replaces it.
    touched: new Set(differingFields(start, draftOf({}))),
  }));
  const [focused, setFocused] = useState(/** @type {TypedField | null} */ (null));
  const [wasSubmitted, setSubmitted] = useState(false);
  const inputs = useRef(/** @type {Partial<Record<string, TextInput | null>>} */ ({}));

  const reading = useMemo(() => readDraft(draft, original, today), [draft, original, today]);

  /** @param {Partial<Draft>} values */
  const change = (values) =>
    setState((state) => ({
      draft: changeDraft(state.draft, values, today),
      touched: new Set([...state.touched, .../** @type {(keyof Draft)[]} */ (Object.keys(values))]),
    }));

  const prefill = useCallback(
    (/** @type {Partial<ProductFields>} */ found) =>
      setState((state) => ({ ...state, draft: prefillDraft(state.draft, found, state.touched) })),
    [],
  );

  /**
   * Until Save, a field is judged only when she has typed in it and moved on.
   * @param {keyof Draft} field
   */
  const errorOf = (field) =>
    wasSubmitted || (draft[field] && field !== focused) ? reading.errors[field] : undefined;

  /** @param {TypedField} field */
  const textProps = (field) => ({
    label: strings.fields[field],
    value: formatEntry(draft[field]),
    error: errorOf(field),
    warning: field === focused ? undefined : reading.warnings[field],
    onChangeText: (/** @type {string} */ text) => change({ [field]: text }),
    onFocus: () => setFocused(field),
    onBlur: () => setFocused((current) => (current === field ? null : current)),
    ref: (/** @type {TextInput | null} */ input) => {
      inputs.current[field] = input;
    },
  });

  const inDoubt = /** @type {DateField[]} */ (Object.keys(reading.choices));

  return {
    /** The date that Save is waiting for her to pick. */
    question: wasSubmitted ? inDoubt[0] : undefined,
    draft,
    reading,
    today,
    focused,
    wasSubmitted,
    hasUnsavedText: differingFields(draft, start).some((field) => touched.has(field)),
    change,
    prefill,
    errorOf,
    textProps,
    showErrors: () => setSubmitted(true),
    focus: (/** @type {string} */ field) => inputs.current[field]?.focus(),
  };
}
