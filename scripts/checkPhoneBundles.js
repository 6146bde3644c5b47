// Checks the output of `npm run build:phones`, and prints each bundle's size.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist/phones';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//;
/** Four Poppins weights, Inter and Ionicons. KaTeX's fonts are inside the formula page. */
const EXPECTED_FONT_COUNT = 6;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths) {
  const sizes = relativePaths.map(
    (relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size,
  );
  const totalBytes = sizes.reduce((total, size) => total + size, 0);
  return `${(totalBytes / 1e6).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  const fonts = assets.filter((asset) => asset.ext === 'ttf');

  assert.ok(sources.includes('/index.ts'), `The ${platform} bundle lacks the phone entry point`);
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds ${developmentSources}`);
  assert.equal(
    fonts.length,
    EXPECTED_FONT_COUNT,
    `The ${platform} export has ${fonts.length} fonts`,
  );

  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: script ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
