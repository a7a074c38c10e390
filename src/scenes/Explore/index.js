import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import TopTabs from "~/components/TopTabs";
import Finance from "~/scenes/Finance";
import Movies from "~/scenes/Movies";
import News from "~/scenes/News";

const SCENES = { finance: Finance, news: News, movies: Movies };

/** Entertainment & Finance. Each scene passes its props to its own Screen. */
export default function Explore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const tab = Object.keys(SCENES).includes(params?.tab)
    ? params.tab
    : "finance";
  const Scene = SCENES[tab];

  const options = Object.keys(SCENES).map((value) => ({
    value,
    label: t(`home.explore.${value}`),
  }));

  return (
    <Scene
      title={t("home.explore.title")}
      headerContent={
        <TopTabs
          testID="explore-tab"
          options={options}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
    />
  );
}
