import { version } from '../../package.json';
import { prepareDecoder } from './device/barcodeDecoder';
import { holdCamera } from './device/cameraRelease';
import { HOME_PAGE } from './device/openBeautyFacts';
import { openSettings } from './device/systemSettings';

// What screens need of the device, which they may not import themselves.

export const APP_VERSION = version;
export const LOOKUP_HOME_PAGE = HOME_PAGE;
export const openSystemSettings = openSettings;
export const scanner = { prepareDecoder, holdCamera };
