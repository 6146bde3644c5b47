const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper requires this 1.3 MB icon set inside a try block, but the app gives it Ionicons instead.
const UNUSED_ICON_SET = /[\\/]@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SET].flat();

// NativeWind's default rem is 14 on native and 16 on web; inlineRem makes both 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
