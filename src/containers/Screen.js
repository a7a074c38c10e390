import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Header from "~/components/Header";
import OfflineBanner from "~/layout/OfflineBanner";

/**
 * The frame of a screen: header, offline banner, content. `updatedAt` is when the content was last
 * received. Other props go to Header.
 */
export default function Screen({
  testID,
  updatedAt,
  headerContent,
  children,
  ...headerProps
}) {
  const navigation = useNavigation();

  return (
    <View testID={testID} style={styles.screen}>
      <Header onBack={() => navigation.goBack()} {...headerProps}>
        {headerContent}
      </Header>
      <OfflineBanner updatedAt={updatedAt} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
