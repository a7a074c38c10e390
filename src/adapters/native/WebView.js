import { WebView as NativeWebView } from "react-native-webview";

// The library hands a URL outside `originWhitelist` to another app, even from an advert's frame.
// So every origin passes it, and this check drops what is not a secure page.
const ALLOWED_URL_PATTERN = /^(https:|about:)/;

/** `onProgress` receives 0 to 1, and `onNavigate` `{ url, canGoBack }`. `ref` has `goBack`. */
export default function WebView({ ref, url, onProgress, onNavigate, onError }) {
  return (
    <NativeWebView
      ref={ref}
      source={{ uri: url }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) =>
        ALLOWED_URL_PATTERN.test(request.url)
      }
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoadEnd={() => onProgress(1)}
      onNavigationStateChange={onNavigate}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
