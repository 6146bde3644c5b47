require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('../../global.css', () => ({}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => require('./MockWebView'));

// Skia's mock loads no assets. The canvas font is the only one that the app asks it for.
const skiaMock = require('@shopify/react-native-skia');
jest.spyOn(skiaMock, 'loadData').mockImplementation(async (_asset, decodeData) => {
  const fontPath = `${__dirname}/../../node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf`;
  const fontBytes = new Uint8Array(require('node:fs').readFileSync(fontPath));
  return decodeData(skiaMock.Skia.Data.fromBytes(fontBytes));
});
