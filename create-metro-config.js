const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// The app imports server/src/rules, whose packages must resolve from the app's node_modules.
const SERVER_ARTIFACTS = /(?<!node_modules[\\/].*)[\\/]server[\\/](node_modules|dist)[\\/]/;

/** Uniwind resolves its paths from the working directory, so start Metro at the repository root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, SERVER_ARTIFACTS].flat();

  return withUniwindConfig(config, {
    cssEntryFile: './src/global.css',
    dtsFile: './src/uniwind-types.d.ts',
  });
}

module.exports = { createMetroConfig };
