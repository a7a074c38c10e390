import { useNavigation } from "@react-navigation/native";

import ListRow from "~/components/ListRow";
import MagnitudeBadge from "~/containers/MagnitudeBadge";
import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";

export default function EarthquakeRow({ earthquake, timeLabel, hasDivider }) {
  const navigation = useNavigation();
  const { formatDepth } = useEarthquakeFormat();
  const details = [timeLabel, formatDepth(earthquake)];
  if (earthquake.agency === "usgs") {
    details.push("USGS");
  }

  return (
    <ListRow
      testID="earthquake-row"
      leading={<MagnitudeBadge earthquake={earthquake} />}
      title={earthquake.place}
      subtitle={details.join(" · ")}
      hasDivider={hasDivider}
      onPress={() =>
        navigation.navigate("EarthquakeDetail", { id: earthquake.id })
      }
    />
  );
}
