import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyMessage from "~/components/EmptyMessage";
import SectionTitle from "~/components/SectionTitle";
import Headline from "~/containers/Headline";
import ProviderWarning from "~/containers/ProviderWarning";
import SourceScreen from "~/containers/SourceScreen";
import useSourceQuery from "~/hooks/useSourceQuery";

import StoryCard from "./StoryCard";

function Stories({ stories }) {
  const { t } = useTranslation();
  const topStories = stories.filter((story) => story.outletCount > 1);
  const otherStories = stories.filter((story) => story.outletCount === 1);

  return (
    <>
      {topStories.length > 0 && <SectionTitle title={t("news.top")} />}
      {topStories.map((story, index) => (
        <StoryCard key={story.id} story={story} isFirst={index === 0} />
      ))}
      {otherStories.length > 0 && (
        <>
          <SectionTitle title={t("news.latest")} />
          <Card isList>
            {otherStories.map((story, index) => (
              <Headline key={story.id} item={story} hasDivider={index > 0} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

export default function News(screenProps) {
  const { t } = useTranslation();
  const query = useSourceQuery("/news");

  return (
    <SourceScreen
      testID="news-screen"
      query={query}
      skeletonRowCounts={[2, 2, 4]}
      {...screenProps}
    >
      {(stories) => (
        <>
          <ProviderWarning source={query.source} />
          <Stories stories={stories} />
          {stories.length === 0 && (
            <EmptyMessage
              testID="news-empty"
              icon="newspaper-variant-outline"
              title={t("news.empty.title")}
              text={t("news.empty.text")}
              action={{
                label: t("common.retry"),
                icon: "refresh",
                onPress: () => query.refetch(),
              }}
            />
          )}
        </>
      )}
    </SourceScreen>
  );
}
