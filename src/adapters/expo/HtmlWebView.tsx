import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { HtmlViewProps } from '../../contexts/viewAdapters';

const DOCUMENT_URL = 'about:blank';

/** A URL outside this list is opened in another app without a call to the navigation handler. */
const ALL_ORIGINS = ['*'];

export function HtmlWebView({
  html,
  accessibilityLabel,
  onLinkPress,
  onScroll,
}: HtmlViewProps): ReactElement {
  // The system ends a web content process under memory pressure, which leaves the view blank.
  const [instanceKey, setInstanceKey] = useState(0);
  const recreateView = (): void => setInstanceKey((key) => key + 1);

  function shouldNavigate({ url, navigationType }: WebViewNavigation): boolean {
    if (url === DOCUMENT_URL || url.startsWith(`${DOCUMENT_URL}#`)) {
      return true;
    }
    // Android reports no navigation type.
    if (navigationType === 'click' || Platform.OS === 'android') {
      onLinkPress(url);
    }
    return false;
  }

  return (
    <WebView
      key={instanceKey}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldNavigate}
      onContentProcessDidTerminate={recreateView}
      onRenderProcessGone={recreateView}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      incognito
      allowsLinkPreview={false}
      allowFileAccess={false}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      fraudulentWebsiteWarningEnabled={false}
      decelerationRate={0.998}
      bounces={false}
      nestedScrollEnabled
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
