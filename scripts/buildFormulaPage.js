// Builds the self-contained HTML page that shows formulas, with its styles, fonts and script inline.
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../assets/formula-page');
const OUTPUT_PATH = path.join(__dirname, '../assets/generated/formulaPage.json');

const STYLESHEET_NAMES = ['page.css', 'figure.css', 'question.css', 'solution.css'];

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; script-src 'unsafe-inline'";

const POPPINS_FILE_BY_WEIGHT = {
  400: '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf',
  600: '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
};

function createFontUrl(modulePath, format) {
  const base64 = fs.readFileSync(require.resolve(modulePath), 'base64');
  return `url(data:font/${format};base64,${base64})`;
}

function buildKatexCss() {
  const css = fs.readFileSync(require.resolve('katex/dist/katex.min.css'), 'utf8');
  // Each rule lists woff2, woff and ttf. Every supported WebView reads woff2.
  return css.replace(
    /src:url\((fonts\/[^)]+\.woff2)\)[^;}]*/g,
    (_rule, fontPath) => `src:${createFontUrl(`katex/dist/${fontPath}`, 'woff2')}`,
  );
}

function buildPoppinsCss() {
  const rules = Object.entries(POPPINS_FILE_BY_WEIGHT).map(([weight, modulePath]) => {
    const fontUrl = createFontUrl(modulePath, 'ttf');
    return `@font-face{font-family:Poppins;font-weight:${weight};src:${fontUrl}}`;
  });
  return rules.join('');
}

function readSource(fileName) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

const katexScript = fs.readFileSync(require.resolve('katex/dist/katex.min.js'), 'utf8');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Slopewise</title>
<style>${buildKatexCss()}${buildPoppinsCss()}${STYLESHEET_NAMES.map(readSource).join('')}</style>
</head>
<body><div id="content"></div><script>${katexScript}</script><script>${readSource('page.js')}</script></body>
</html>`;

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(OUTPUT_PATH, JSON.stringify({ html }));
