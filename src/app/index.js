import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import ErrorBoundary from "react-native-error-boundary";

import { installAdapters } from "~/adapters";
import { loadFonts } from "~/layout/fonts";
import Providers from "~/layout/Providers";
import Toast from "~/layout/Toast";
import Navigation from "~/navigation";
import { getDefaultApiUrl } from "~/network/apiUrl";
import { setApiUrl } from "~/network/client";
import { restorePersistedStores } from "~/storage/persistedStore";
import { updateClock } from "~/stores/clock";
import { restoreSession } from "~/stores/session";

import CrashScreen from "./CrashScreen";
import Listeners from "./Listeners";

SplashScreen.preventAutoHideAsync();

async function prepareApp(adapters, apiUrl) {
  installAdapters(adapters);
  setApiUrl(apiUrl);
  updateClock();
  // Public information must open even when a font or the secure store fails to load.
  await Promise.allSettled([
    loadFonts(),
    restorePersistedStores().then(restoreSession),
  ]);
}

export default function App({ adapters, apiUrl = getDefaultApiUrl() }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    prepareApp(adapters, apiUrl).then(() => setIsReady(true));
  }, [adapters, apiUrl]);

  if (!isReady) {
    return null;
  }

  return (
    <Providers>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={() => SplashScreen.hide()}
      >
        <Listeners />
        <Navigation onReady={() => SplashScreen.hide()} />
      </ErrorBoundary>
      <Toast />
    </Providers>
  );
}
