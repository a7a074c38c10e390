import { registerRootComponent } from "expo";

import nativeAdapters from "~/adapters/native";
import App from "~/app";

registerRootComponent(function NativeApp() {
  return <App adapters={nativeAdapters} />;
});
