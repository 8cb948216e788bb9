/** @import * as Phone from './interruption' */

// A browser keeps its page while a file is chosen.

/** @type {typeof Phone.forgetInterruption} */
export const forgetInterruption = () => {};
/** @type {typeof Phone.noteInterruption} */
export const noteInterruption = () => {};
/** @type {typeof Phone.takeInterruption} */
export const takeInterruption = async () => null;
