import { useEffect, useEffectEvent, useState } from 'react';

import { identifyBarcode } from '@/services/products/lookup';
import { showToast } from '@/services/state/toasts';
import { hasValidCheckDigit, readBarcode } from '@/utils/product/barcodes';
import { message } from '@/utils/result';

/** @import { Identification } from '@/services/products/lookup' */
/** @import { Product } from '@/utils/records/schema' */

/** @typedef {{ kind: Identification['kind'] | 'searching', barcode: string, fields: Partial<Product> } | null} LookupStatus */

/** @type {Partial<Product>} */
const NOTHING = {};

/**
 * The code to look up, if the user has finished entering one. During typing, a shorter run of
 * digits can pass for a code, so only a whole EAN-13 counts.
 * @param {string} text
 * @param {boolean} isTyping
 * @returns {string | null | undefined} Null when there is none, undefined when it is too early to say.
 */
function finishedBarcode(text, isTyping) {
  const read = readBarcode(text);
  if (!read.ok || !read.value) return null;
  const isWhole = text.replace(/\D/g, '').length >= 13 && hasValidCheckDigit(read.value);
  return !isTyping || isWhole ? read.value : undefined;
}

/**
 * Identifies a scanned or typed barcode. `hit` is what the online lookup tells of the product.
 * @param {{
 *   id: string, saved: Product | undefined, text: string, isTyping: boolean,
 *   onOwned: (productId: string) => void,
 * }} field
 */
export function useBarcodeLookup({ id, saved, text, isTyping, onOwned }) {
  const finished = finishedBarcode(text, isTyping);
  const [entered, setEntered] = useState(finished ?? null);
  if (finished !== undefined && finished !== entered) setEntered(finished);
  const barcode = entered === saved?.barcode ? null : entered;

  const [answer, setAnswer] = useState(
    /** @type {Identification & { barcode: string } | null} */ (null),
  );
  const reportOwned = useEffectEvent(onOwned);

  const current = answer?.barcode === barcode ? answer : null;
  const isAnswered = current !== null;

  useEffect(() => {
    if (!barcode || isAnswered) return;
    const request = new AbortController();
    identifyBarcode(barcode, { exceptId: id, signal: request.signal }).then((found) => {
      if (request.signal.aborted) return;
      setAnswer({ ...found, barcode });
      if (found.kind === 'owned') reportOwned(found.fields.id);
    });
    return () => request.abort();
  }, [barcode, id, isAnswered]);

  const isMiss = current?.kind === 'notFound' || current?.kind === 'failed';
  useEffect(() => (isMiss ? showToast(message('notFound')) : undefined), [isMiss]);

  return {
    /** @type {LookupStatus} */
    status: barcode ? (current ?? { kind: 'searching', barcode, fields: NOTHING }) : null,
    retry: () => setAnswer(null),
    hit: current?.kind === 'found' ? current.fields : NOTHING,
  };
}
