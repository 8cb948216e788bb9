import { create } from 'zustand';

/** @import { Message, Result } from '@/utils/result' */

/** @typedef {{ action: 'openNext' | 'buyAgain', onPress: () => void }} Offer */

/**
 * @typedef {object} Toast
 * @property {number} id
 * @property {Message} message
 * @property {() => void} [onUndo]
 * @property {boolean} [isSuccess]
 * @property {Offer} [offer]
 * @property {string} [endedId] The product that has just ended, about which it asks "Buy it again?".
 * @property {string} [productId] What it is about, so that it stays off another product's page.
 * @property {() => void} [onExpire] It has gone, and its Undo was not tapped.
 */

const MESSAGE_MS = 4000;
const ERROR_MS = 8000;
const UNDO_MS = 10_000;
// Time to look over what an import has brought.
const LONG_UNDO_MS = 60_000;

export const useToast = create(() => ({ toast: /** @type {Toast | null} */ (null) }));

let lastId = 0;
/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;

/** @param {Toast | null} toast */
function replaceToast(toast) {
  clearTimeout(timer);
  const replaced = useToast.getState().toast;
  useToast.setState({ toast });
  return replaced;
}

export function dismissToast() {
  replaceToast(null)?.onExpire?.();
}

/**
 * The newest toast replaces the one showing. In a queue, an Undo would show after its time.
 * @type {(toast: Omit<Toast, 'id'>, duration: number) => () => void} Returns what takes it away, if it still shows.
 */
function show(toast, duration) {
  lastId += 1;
  const id = lastId;
  replaceToast({ ...toast, id })?.onExpire?.();
  timer = setTimeout(dismissToast, duration);
  return () => {
    if (useToast.getState().toast?.id === id) dismissToast();
  };
}

/** @type {(message: Message, productId?: string) => () => void} */
export const showToast = (message, productId) => show({ message, productId }, MESSAGE_MS);

/** @param {string} productId The one whose page has opened. */
export function dismissToastOfOthers(productId) {
  if ((useToast.getState().toast?.productId ?? productId) !== productId) dismissToast();
}

/**
 * For actions that have no field to put their error beside.
 * @type {<T>(result: Result<T>) => Result<T>}
 */
export const reportFailure = (result) => {
  if (!result.ok) show({ message: result.message }, ERROR_MS);
  return result;
};

/** @type {(message: Message, undo: () => Promise<Result<unknown>>, more?: Pick<Toast, 'isSuccess' | 'offer' | 'endedId' | 'onExpire'> & { isLong?: boolean }) => void} */
export function showUndo(message, undo, { isLong, ...more } = {}) {
  const onUndo = async () => {
    replaceToast(null);
    reportFailure(await undo());
  };
  show({ message, onUndo, ...more }, isLong ? LONG_UNDO_MS : UNDO_MS);
}
