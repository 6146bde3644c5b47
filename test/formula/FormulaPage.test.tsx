import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FormulaPage } from '@/components/formula/FormulaPage';
import { PlatformContext } from '@/contexts/PlatformContext';

import { createTestPlatform, getWebView, sendPageEvent } from '../support/nativePlatform';

const platform = createTestPlatform();

function createPage(html) {
  return (
    <PlatformContext value={platform}>
      <FormulaPage title="Notes" html={html}>
        <Text>Below</Text>
      </FormulaPage>
    </PlatformContext>
  );
}

function listSentHtml() {
  return getWebView().instance.postMessage.mock.calls.map(([json]) => JSON.parse(json).html);
}

beforeEach(() => {
  render(createPage('first'));
  sendPageEvent({ type: 'ready' });
});

test('sends new content without reloading the page', () => {
  const { source } = getWebView().props;
  screen.rerender(createPage('second'));
  expect(listSentHtml()).toEqual(['first', 'second']);
  expect(getWebView().props.source).toBe(source);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'sends the content to a new WebView after %s',
  (eventName) => {
    const firstInstance = getWebView().instance;
    act(() => getWebView().props[eventName]());
    sendPageEvent({ type: 'ready' });
    expect(getWebView().instance).not.toBe(firstInstance);
    expect(listSentHtml()).toEqual(['first']);
  },
);

test('shows what follows the page only once the page is measured', () => {
  expect(screen.queryByText('Below')).toBeNull();
  sendPageEvent({ type: 'height', height: 200 });
  expect(screen.getByText('Below')).toBeOnTheScreen();
});

test('refuses to navigate away from the page', () => {
  const { onShouldStartLoadWithRequest } = getWebView().props;
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.invalid/' })).toBe(false);
});
