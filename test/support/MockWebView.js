import { Component } from 'react';

/** react-native-webview ships no mock. The page itself is covered by the browser tests. */
export class WebView extends Component {
  postMessage = jest.fn();

  render() {
    return null;
  }
}
