import { registerRootComponent } from "expo";

import nativeAdapters from "~/adapters/native";
import App from "~/app";
import collectInBackground from "~/notifications/collectInBackground";

nativeAdapters.notifications.defineBackgroundTask(() =>
  collectInBackground(nativeAdapters),
);

registerRootComponent(function NativeApp() {
  return <App adapters={nativeAdapters} />;
});
