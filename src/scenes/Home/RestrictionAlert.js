import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useCommune from "~/hooks/useCommune";
import useDateFormat from "~/hooks/useDateFormat";
import useNow from "~/hooks/useNow";
import useSourceQuery from "~/hooks/useSourceQuery";
import { getVerdict, hasEnded, VERDICT_STYLES } from "~/lib/restriction";
import { useVehicleStore } from "~/stores/vehicle";

/** Warns of the next day, today or tomorrow, on which the saved vehicle is restricted. */
export default function RestrictionAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatDay, formatTime } = useDateFormat();
  const now = useNow();
  const { isGreaterSantiago } = useCommune();
  const vehicle = useVehicleStore((state) => state.vehicle);
  const enabled = isGreaterSantiago && vehicle !== null;
  const { data: days } = useSourceQuery("/restrictions", {}, { enabled });

  const day =
    enabled &&
    days
      ?.filter((item) => item.date >= today && !hasEnded(item, now))
      .find(
        (item) => ![null, "unrestricted"].includes(getVerdict(item, vehicle)),
      );
  if (!day) {
    return null;
  }

  const verdict = getVerdict(day, vehicle);
  const details = [
    day.active && `${formatTime(day.startsAt)}–${formatTime(day.endsAt)}`,
    t("transport.vehicle.saved", { digit: vehicle.digit }),
  ];

  return (
    <Notice
      testID="home-restriction"
      {...VERDICT_STYLES[verdict]}
      title={t(`transport.restriction.alerts.${verdict}`, {
        day: formatDay(day.date),
      })}
      text={details.filter(Boolean).join(" · ")}
      onPress={() =>
        navigation.navigate("Transport", { section: "restriction" })
      }
    />
  );
}
