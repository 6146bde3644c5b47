// Runs inside the formula page. The messages are typed in src/components/formula/pageMessages.ts.
const contentElement = document.getElementById('content');
let renderedHtml = null;

function sendMessage(message) {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else {
    window.parent.postMessage(json, '*');
  }
}

function markScrollableBlocks() {
  const blocks = [...contentElement.querySelectorAll('.markup > *')];
  // Reading every width before the first write takes one layout, not one for each block.
  const wideBlocks = blocks.filter((block) => block.scrollWidth > block.clientWidth);
  for (const block of blocks) {
    const isScrollable = wideBlocks.includes(block);
    block.classList.toggle('scrollable', isScrollable);
    if (isScrollable) {
      block.setAttribute('tabindex', '0');
    } else {
      block.removeAttribute('tabindex');
    }
  }
}

function reportHeight() {
  markScrollableBlocks();
  const height = Math.ceil(contentElement.getBoundingClientRect().height);
  // A covered screen measures 0. Reporting that would lose its scroll position.
  if (height > 0) {
    sendMessage({ type: 'height', height });
  }
}

// KaTeX runs here, under the WebView's JIT, so that it never blocks the app's JS thread.
function typesetFormulas() {
  for (const element of contentElement.querySelectorAll('[data-tex]')) {
    const displayMode = element.dataset.tex === 'display';
    window.katex.render(element.textContent, element, { displayMode, throwOnError: false });
  }
}

function handleMessage(event) {
  const { html, selectedKeys, palette, fontScale } = JSON.parse(event.data);
  const rootStyle = document.documentElement.style;
  for (const [token, color] of Object.entries(palette)) {
    rootStyle.setProperty(`--${token}`, color);
  }
  rootStyle.setProperty('--font-scale', fontScale);
  // Keeping the elements for a change of selection keeps the screen reader's focus.
  if (html !== renderedHtml) {
    renderedHtml = html;
    contentElement.innerHTML = html;
    typesetFormulas();
    reportHeight();
  }
  for (const input of contentElement.querySelectorAll('input')) {
    input.checked = selectedKeys.includes(input.value);
  }
}

// Android delivers messages on document, without bubbling; iOS and iframes deliver them on window.
document.addEventListener('message', handleMessage);
window.addEventListener('message', handleMessage);

contentElement.addEventListener('change', (event) => {
  sendMessage({ type: 'choice', key: event.target.value });
});

// Deferred, because resizing the observed element inside its callback raises a loop error.
new ResizeObserver(() => setTimeout(reportHeight)).observe(contentElement);

// A font that loaded on first use would make the page lay its content out twice.
const fontLoads = [...document.fonts].map((font) => font.load());
Promise.allSettled(fontLoads).then(() => sendMessage({ type: 'ready' }));
