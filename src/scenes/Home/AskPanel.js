import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";
import Notice from "~/components/Notice";
import useCommune from "~/hooks/useCommune";
import useIsOnline from "~/hooks/useIsOnline";
import { useAssistantStore } from "~/stores/assistant";

import AnswerCard from "./AnswerCard";
import useAsk from "./useAsk";

const SUGGESTIONS = [
  { name: "earthquake" },
  { name: "rain" },
  { name: "pharmacy" },
  { name: "subway", isSantiagoOnly: true },
  { name: "restriction", isSantiagoOnly: true },
  { name: "dollar" },
  { name: "fuel" },
];

export default function AskPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGreaterSantiago } = useCommune();
  const isOnline = useIsOnline();
  const exchange = useAssistantStore((state) => state.exchange);
  const { ask, isPending } = useAsk();
  const suggestions = SUGGESTIONS.filter(
    ({ isSantiagoOnly }) => isGreaterSantiago || !isSantiagoOnly,
  );

  return (
    <>
      {isOnline ? (
        <ChipRow>
          {suggestions.map(({ name }) => {
            const question = t(`assistant.suggestions.${name}`);
            return (
              <Chip
                key={name}
                testID={`ask-suggestion-${name}`}
                label={question}
                disabled={isPending}
                onPress={() => ask(question)}
              />
            );
          })}
        </ChipRow>
      ) : (
        <Notice
          testID="ask-offline-safety"
          icon="lifebuoy"
          title={t("assistant.offline.title")}
          text={t("assistant.offline.text")}
          onPress={() => navigation.navigate("Safety")}
        />
      )}
      {exchange && <AnswerCard {...exchange} />}
    </>
  );
}
