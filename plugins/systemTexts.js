// What the system shows for the app, in each language but English: its name, and why it asks.
const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const LANGUAGES = path.join(__dirname, '../src/utils/locale');

/** For the config's `locales`. */
module.exports = Object.fromEntries(
  readdirSync(LANGUAGES)
    .map((code) => path.join(LANGUAGES, code, 'system.json'))
    .filter(existsSync)
    .map((file) => require(file))
    .map(({ locale, name, camera, library, saveImage }) => [
      locale,
      {
        ios: {
          CFBundleDisplayName: name,
          NSCameraUsageDescription: camera,
          NSPhotoLibraryUsageDescription: library,
          NSPhotoLibraryAddUsageDescription: saveImage,
        },
        android: { app_name: name },
      },
    ]),
);
