const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The audio adapter bundles every clip with require.context.
  transformer: { unstable_allowRequireContext: true },
});

// NativeWind's default rem is 14, which would make `p-4` 14 points instead of 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
