import { useEffect, useEffectEvent } from "react";

import EmptyMessage from "~/components/EmptyMessage";

const LOAD_DURATION_MS = 300;

/** Loads nothing. It reports progress like a page, and fails while the browser is offline. */
export default function WebView({ url, onProgress, onError }) {
  const startLoading = useEffectEvent(() => onProgress(0.4));
  const finishLoading = useEffectEvent(() =>
    navigator.onLine ? onProgress(1) : onError(),
  );

  useEffect(() => {
    startLoading();
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <EmptyMessage
      testID="web-view"
      icon="web"
      title="On a phone, the article loads here"
      text={new URL(url).hostname}
    />
  );
}
