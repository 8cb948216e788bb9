const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const WITHOUT_PHOTOS = { exclude: [{ $: { domain: 'file', path: 'photos' } }] };

/** By the attribute that names each file. */
const RULES = {
  // Up to Android 11, one file serves both ways. Only its includes can be conditional.
  fullBackupContent: {
    'full-backup-content': {
      include: [
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'sharedpref', path: '.' } },
        { $: { domain: 'file', path: 'photos', requireFlags: 'deviceToDeviceTransfer' } },
      ],
    },
  },
  dataExtractionRules: {
    'data-extraction-rules': { 'cloud-backup': [WITHOUT_PHOTOS], 'device-transfer': [''] },
  },
};

const resourceOf = (attribute) =>
  attribute.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Past 25 MB Android stops an app's whole cloud backup, so photos stay out of it and the records
 * stay in. A transfer from phone to phone has no such limit, and takes both.
 */
module.exports = (config) => {
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const attribute of Object.keys(RULES))
      application.$[`android:${attribute}`] = `@xml/${resourceOf(attribute)}`;
    return manifest;
  });
  return withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [attribute, xml] of Object.entries(RULES))
        await XML.writeXMLAsync({ path: path.join(folder, `${resourceOf(attribute)}.xml`), xml });
      return project;
    },
  ]);
};
