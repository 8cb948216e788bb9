import { logFailure } from '@/services/device/log';

/** @param {unknown} cause What a screen threw. */
export const reportCrash = (cause) => logFailure('drawing a screen', cause);
