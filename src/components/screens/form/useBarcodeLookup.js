import { useEffect, useState } from 'react';

import { identifyBarcode } from '../../../services/lookup';
import { showToast } from '../../../services/toasts';
import { hasValidCheckDigit, readBarcode } from '../../../utils/barcodes';
import { strings } from '../../../utils/strings';

/** @import { Identification } from '../../../services/lookup' */

/** @typedef {Identification | { kind: 'searching' } | null} LookupStatus */

/**
 * The code to look up, if she has finished entering one. While she is typing, a shorter run of
 * digits can pass for a code, so only a whole EAN-13 counts.
 * @param {import('./useProductForm').Form} form
 * @returns {string | null | undefined} Null when there is none, undefined when it is too early to say.
 */
function finishedBarcode({ draft, focused }) {
  const read = readBarcode(draft.barcode);
  if (!read.ok || !read.value) return null;
  const isWhole = draft.barcode.replace(/\D/g, '').length >= 13 && hasValidCheckDigit(read.value);
  return focused !== 'barcode' || isWhole ? read.value : undefined;
}

/**
 * Identifies a scanned or typed barcode, and fills in the fields that she has not touched.
 * @param {import('./useProductForm').Form} form
 * @param {{ id: string, savedBarcode: string | null | undefined }} product
 * @returns {LookupStatus}
 */
export function useBarcodeLookup(form, { id, savedBarcode }) {
  const { prefill } = form;
  const finished = finishedBarcode(form);
  const [entered, setEntered] = useState(finished ?? null);
  if (finished !== undefined && finished !== entered) setEntered(finished);
  const barcode = entered === savedBarcode ? null : entered;

  const [answer, setAnswer] = useState(
    /** @type {{ barcode: string, found: Identification } | null} */ (null),
  );

  useEffect(() => {
    if (!barcode) return;
    const request = new AbortController();
    identifyBarcode(barcode, { exceptId: id, signal: request.signal }).then((found) => {
      if (request.signal.aborted) return;
      setAnswer({ barcode, found });
      prefill(found.fields);
      if (found.kind === 'notFound') showToast(strings.scan.notFound);
    });
    return () => request.abort();
  }, [barcode, id, prefill]);

  if (!barcode) return null;
  return answer?.barcode === barcode ? answer.found : { kind: 'searching' };
}
