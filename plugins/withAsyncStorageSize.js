const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's 6 MB cap on Android. 50,000 attempts take about 13 MB. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY);
    const property = { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) };
    return { ...gradleConfig, modResults: [...otherItems, property] };
  });
};
