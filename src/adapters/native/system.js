import * as Linking from "expo-linking";
import { Share } from "react-native";

export default {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),
};
