import { render, screen } from '@testing-library/react-native';
import { HtmlWebView } from './HtmlWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const onLinkPress = jest.fn();
  render(<HtmlWebView html="<p>Hi</p>" accessibilityLabel="Message" onLinkPress={onLinkPress} />);
  return { onLinkPress, props: screen.getByLabelText('Message').props };
}

test('scripts, link previews and file access are off', () => {
  expect(renderWebView().props).toMatchObject({
    javaScriptEnabled: false,
    allowsLinkPreview: false,
    allowFileAccess: false,
  });
});

test('Android does not scale the text of the document again', () => {
  expect(renderWebView().props.textZoom).toBe(100);
});

test('every URL reaches the navigation handler instead of another app', () => {
  expect(renderWebView().props.originWhitelist).toEqual(['*']);
});

test('the document itself loads', () => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test('a tapped link is reported and not loaded', () => {
  const { props, onLinkPress } = renderWebView();
  const request = { url: 'https://example.com/', navigationType: 'click' };

  expect(props.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
});

test('a navigation without a tap is neither loaded nor reported', () => {
  const { props, onLinkPress } = renderWebView();
  const request = { url: 'https://example.com/', navigationType: 'other' };

  expect(props.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(onLinkPress).not.toHaveBeenCalled();
});
