import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation, type WebViewProps } from 'react-native-webview';
import type { HtmlViewProps } from '../../contexts/viewAdapters';

const DOCUMENT_URL = 'about:blank';

/** A URL outside this list is opened in another app without a call to the navigation handler. */
const ALL_ORIGINS = ['*'];

/** The web view warns when it receives another array. */
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

/** The document applies the system's text size, which Android would apply a second time. */
const TEXT_ZOOM_PERCENT = 100;

/**
 * On Android the web view keeps every drag from the scroll view around it, which then moves only
 * through `onScroll`. So a document that fits must be scrollable too.
 */
const ANDROID_STYLES = '<style>html{min-height:calc(100vh + 2px)}</style>';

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
      source={{ html: Platform.OS === 'android' ? html + ANDROID_STYLES : html }}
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
      dataDetectorTypes={NO_DATA_DETECTORS}
      textZoom={TEXT_ZOOM_PERCENT}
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
