import { useRef, useState } from 'react';

import { useLocale } from '@/components/ui/useLocale';
import { spendingOf } from '@/utils/insights/dating';
import { newProduct } from '@/utils/product/changes';
import { FIELDS, inFormOrder } from '@/utils/product/fields';
import { useDraft } from './useDraft';
import { usePhotoPicker } from './usePhotoPicker';

/** @import { TextInput } from 'react-native' */
/** @import { FormParams, InterruptedForm } from '@/services/photos/picking' */
/** @import { Draft, TypedField } from '@/utils/form/draft' */
/** @import { Product } from '@/utils/records/schema' */

/** @typedef {{ id: string, saved: Product | undefined, params: FormParams, resumed: InterruptedForm | undefined }} Opening */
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

/** @param {TypedField} field */
function keyboardOf(field) {
  if (field === 'count') return 'digits';
  return (field !== 'newLocation' && FIELDS[field].keyboard) || 'plain';
}

/**
 * The draft, with the focus and the errors that are due to be shown.
 * @param {Opening} opening
 */
export function useProductForm(opening) {
  const { id, saved, params, resumed } = opening;
  const { words, format } = useLocale();
  const [focused, setFocused] = useState(/** @type {TypedField | null} */ (null));
  const [lastFocused, setLastFocused] = useState(/** @type {TypedField | null} */ (null));
  const [wasSubmitted, setSubmitted] = useState(false);
  const inputs = useRef(/** @type {Partial<Record<string, TextInput | null>>} */ ({}));

  const held = useDraft({ ...opening, isTypingBarcode: focused === 'barcode' });
  const { draft, reading, edits, sourceIds, change, forget } = held;
  const photos = usePhotoPicker({
    params,
    edits,
    sourceIds,
    awaited: resumed?.field,
    change,
    forget,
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
    ...KEYBOARDS[keyboardOf(field)],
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
    ...held,
    /** The field whose choices Save is waiting for the user to pick from. */
    question: wasSubmitted ? inDoubt[0] : undefined,
    invalid: inFormOrder(/** @type {(TypedField | 'category')[]} */ (Object.keys(reading.errors))),
    id,
    saved,
    /** The day on which its price counts, if that is known. */
    boughtOn: spendingOf({
      ...(saved ?? newProduct(id, reading.values, new Date())),
      ...reading.values,
    }).day,
    isEditing: Boolean(saved),
    isScanned: draft.barcode === params.barcode,
    photos,
    wasSubmitted,
    focused,
    /** What a field offers outlasts its focus, which a tap on the offer would end first. */
    lastFocused,
    suggestsFor: saved || held.credits.some(({ kind }) => kind !== 'haul') ? null : lastFocused,
    causeOf,
    errorOf,
    textProps,
    showErrors: () => setSubmitted(true),
    focus: (/** @type {string} */ field) => inputs.current[field]?.focus(),
  };
}
