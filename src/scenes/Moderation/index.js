import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import MemberContent from "~/containers/MemberContent";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";

import ReportQueue from "./ReportQueue";

export default function Moderation() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen testID="moderation-screen" title={t("moderation.title")}>
      <MemberContent>
        {({ role }) =>
          role === "moderator" ? (
            <ReportQueue />
          ) : (
            <ScrollContent>
              <EmptyMessage
                testID="moderation-forbidden"
                icon="shield-lock-outline"
                title={t("moderation.forbidden.title")}
                text={t("moderation.forbidden.text")}
                action={{
                  label: t("common.back"),
                  onPress: () => navigation.goBack(),
                }}
              />
            </ScrollContent>
          )
        }
      </MemberContent>
    </Screen>
  );
}
