import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import LoadFailure from "~/components/LoadFailure";
import Skeleton from "~/components/Skeleton";
import ScrollContent from "~/containers/ScrollContent";
import TabScreen from "~/containers/TabScreen";

import AskBox from "./AskBox";
import AskPanel from "./AskPanel";
import CityButton from "./CityButton";
import Tiles from "./Tiles";
import useHome from "./useHome";
import useScrollToAnswer from "./useScrollToAnswer";

export default function Home() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: home, dataUpdatedAt, isPending, error, refetch } = useHome();
  const scrollRef = useScrollToAnswer();

  return (
    <TabScreen
      testID="home-screen"
      title={<CityButton />}
      headerContent={<AskBox />}
      updatedAt={dataUpdatedAt}
    >
      <ScrollContent ref={scrollRef} onRefresh={refetch}>
        <AskPanel />
        {home && <Tiles home={home} />}
        {isPending && <Skeleton heroHeight={170} rowCounts={[1, 1, 1, 2]} />}
        {!home && !isPending && (
          <LoadFailure error={error} onRetry={refetch}>
            <Button
              mode="text"
              label={t("safety.title")}
              onPress={() => navigation.navigate("Safety")}
            />
          </LoadFailure>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
