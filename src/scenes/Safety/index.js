import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openUrl, shareText } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Notice from "~/components/Notice";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";

import EmergencyNumbers from "./EmergencyNumbers";

// `steps` has the icon of each entry of `safety.<name>`.
const SECTIONS = [
  {
    name: "during",
    steps: { cover: "table-furniture", outdoors: "walk", driving: "car" },
  },
  {
    name: "coast",
    tone: "high",
    steps: { evacuate: "run-fast", climb: "slope-uphill", wait: "waves" },
  },
  {
    name: "after",
    steps: {
      utilities: "fire-off",
      messages: "message-text-outline",
      aftershocks: "pulse",
    },
  },
];

const LINKS = {
  alerts: "https://senapred.cl/alertas/",
  preparation: "https://senapred.cl/",
};

export default function Safety() {
  const { t } = useTranslation();

  return (
    <Screen testID="safety-screen" title={t("safety.title")}>
      <ScrollContent>
        <EmergencyNumbers />
        <Button
          testID="safety-share"
          icon="account-check-outline"
          label={t("safety.safe.action")}
          onPress={() => shareText(t("safety.safe.message"))}
        />
        {SECTIONS.map((section) => (
          <Section key={section.name} {...section} />
        ))}
        <SectionTitle title={t("safety.official.title")} />
        <Card isList>
          {Object.entries(LINKS).map(([name, url], index) => (
            <ListRow
              key={name}
              testID={`safety-link-${name}`}
              role="link"
              title={t(`safety.official.${name}`)}
              subtitle={t("safety.official.needsConnection")}
              trailing={<Icon name="open-in-new" />}
              hasDivider={index > 0}
              onPress={() => openUrl(url)}
            />
          ))}
        </Card>
        <Notice text={t("safety.notOfficial")} />
      </ScrollContent>
    </Screen>
  );
}

function Section({ name, tone, steps }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t(`safety.${name}.title`)} />
      <Card isList>
        {Object.entries(steps).map(([step, icon], index) => (
          <ListRow
            key={step}
            accessible
            icon={icon}
            tone={tone}
            title={t(`safety.${name}.${step}.title`)}
            hasDivider={index > 0}
            style={styles.step}
          >
            <Text>{t(`safety.${name}.${step}.text`)}</Text>
          </ListRow>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ step: { alignItems: "flex-start" } });
