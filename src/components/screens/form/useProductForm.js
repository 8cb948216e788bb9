import { useMemo, useRef, useState } from 'react';

import { useDefaultCurrency } from '@/components/product/hooks';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { composeDraft, differingFields, draftOf, withChange } from '@/utils/form/draft';
import { readDraft } from '@/utils/form/reading';
import { repurchaseOf, suggestedFields } from '@/utils/form/suggestions';
import { FIELDS, inFormOrder } from '@/utils/product/fields';
import { findById } from '@/utils/records/collection';
import { useBarcodeLookup } from './useBarcodeLookup';
import { usePhotoPicker } from './usePhotoPicker';

/** @import { TextInput } from 'react-native' */
/** @import { Draft, Edits, TypedField } from '@/utils/form/draft' */
/** @import { Product } from '@/utils/records/schema' */

/** @typedef {ReturnType<typeof useProductForm>} Form */

const KEYBOARDS = /** @type {const} */ ({
  plain: {},
  words: { autoCapitalize: 'words' },
  decimal: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters' },
  // A number pad has no currency signs, and only one decimal mark.
  price: { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none' },
  prose: { multiline: true, autoCorrect: true },
});

/**
 * The form's text, what it reads as, and which of its errors are due to be shown.
 * @param {{ id: string, saved: Product | undefined, params: import('@/services/photos/picking').FormParams,
 *   resumed: import('@/services/photos/picking').InterruptedForm | undefined }} product
 */
export function useProductForm({ id, saved, params, resumed }) {
  const { words, format } = useLocale();
  const today = useStore((state) => state.today);
  const currency = useDefaultCurrency();
  const [repurchased] = useState(() => findById(useStore.getState().products, params.againId));
  const [fresh] = useState(() =>
    repurchased
      ? { ...draftOf(repurchaseOf(repurchased, today)), hasNoDate: draftOf(repurchased).hasNoDate }
      : draftOf({ barcode: params.barcode, locationId: params.locationId }),
  );
  const start = useMemo(() => (saved ? draftOf(saved) : fresh), [saved, fresh]);
  const stored = { ...start, currency: start.currency ?? currency };
  const [edits, setEdits] = useState(resumed?.edits ?? {});
  const [focused, setFocused] = useState(/** @type {TypedField | null} */ (null));
  const [lastFocused, setLastFocused] = useState(/** @type {TypedField | null} */ (null));
  const [suggested, setSuggested] = useState(/** @type {Product | null} */ (null));
  const [wasSubmitted, setSubmitted] = useState(false);
  const inputs = useRef(/** @type {Partial<Record<string, TextInput | null>>} */ ({}));

  const lookup = useBarcodeLookup({
    id,
    saved: saved ?? repurchased,
    text: edits.barcode ?? stored.barcode,
    isTyping: focused === 'barcode',
  });
  // A suggestion fills the rest only for as long as the name is its own.
  const taken = suggested?.name === edits.name ? suggested : null;
  const found = taken ? { ...lookup.found, ...suggestedFields(taken) } : lookup.found;
  const draft = composeDraft({ stored, found, edits }, today, words);
  const reading = readDraft(draft, saved, today);

  /** @param {Edits} values */
  const change = (values) => setEdits((current) => withChange(current, values, draft));

  const photos = usePhotoPicker({
    params,
    edits,
    awaited: resumed?.field,
    change,
  });

  /** @param {import('@/utils/result').Message | undefined} message */
  const worded = (message) => message && format.message(message);

  /** @param {keyof Draft} field */
  const causeOf = (field) => worded(reading.errors[field]);

  /**
   * Until Save, a field is judged only when the user has typed in it and moved on.
   * @param {keyof Draft} field
   */
  const errorOf = (field) =>
    wasSubmitted || (draft[field] && field !== focused) ? causeOf(field) : undefined;

  /** @param {TypedField} field */
  const textProps = (field) => ({
    ...KEYBOARDS[(field !== 'newLocation' && FIELDS[field].keyboard) || 'plain'],
    label: words.fields[field],
    value: format.entry(draft[field]),
    error: errorOf(field),
    warning: field === focused ? undefined : worded(reading.warnings[field]),
    onChangeText: (/** @type {string} */ text) => change({ [field]: text }),
    onFocus() {
      setFocused(field);
      setLastFocused(field);
    },
    onBlur: () => setFocused((current) => (current === field ? null : current)),
    ref: (/** @type {TextInput | null} */ input) => {
      inputs.current[field] = input;
    },
  });

  const inDoubt = /** @type {TypedField[]} */ (Object.keys(reading.choices));

  return {
    /** The field whose choices Save is waiting for the user to pick from. */
    question: wasSubmitted ? inDoubt[0] : undefined,
    invalid: inFormOrder(/** @type {(TypedField | 'category')[]} */ (Object.keys(reading.errors))),
    start,
    id,
    isScanned: draft.barcode === params.barcode,
    draft,
    reading,
    today,
    lookup,
    photos,
    wasSubmitted,
    hasUnsavedText: differingFields(draft, stored).some((field) => field in edits),
    hasChosenState: 'state' in edits,
    hasChosenType: 'type' in edits,
    repurchased,
    focused,
    /** The field whose suggestions show. They outlast its focus, which a tap on one would end first. */
    suggestsFor: saved || taken ? null : lastFocused,
    /** @param {Product} product */
    takeSuggestion(product) {
      setSuggested(product);
      change({ name: product.name, brand: product.brand ?? '' });
    },
    change,
    causeOf,
    errorOf,
    textProps,
    showErrors: () => setSubmitted(true),
    focus: (/** @type {string} */ field) => inputs.current[field]?.focus(),
  };
}
