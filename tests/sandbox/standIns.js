const path = require('node:path');

const SWAPS = {
  '@/services/device/pro': 'browser/pro.js',
  'react-native-cloud-storage': 'browser/cloudStorage.js',
  'expo-file-system': 'browser/temporaryFiles.js',
};

/** Makes Metro build the sandbox: the app as it is, over these stand-ins. */
function swapIn(config) {
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) =>
    SWAPS[name] && context.originModulePath.startsWith(path.join(__dirname, '../../src'))
      ? { type: 'sourceFile', filePath: path.join(__dirname, SWAPS[name]) }
      : resolveRequest(context, name, platform);
}

module.exports = { swapIn };
