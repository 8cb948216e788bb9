/** @import * as Phone from './notifications' */

// A browser cannot notify while it is closed, so it asks for nothing and holds nothing.

const nothing = async () => {};

/** @type {typeof Phone.isSupported} */
export const isSupported = false;
/** @type {typeof Phone.getPermission} */
export const getPermission = async () => 'blocked';
/** @type {typeof Phone.requestPermission} */
export const requestPermission = nothing;
/** @type {typeof Phone.getPending} */
export const getPending = async () => [];
/** @type {typeof Phone.schedule} */
export const schedule = nothing;
/** @type {typeof Phone.cancel} */
export const cancel = nothing;
/** @type {typeof Phone.clearAll} */
export const clearAll = nothing;
/** @type {typeof Phone.onTapped} */
export const onTapped = () => () => {};
