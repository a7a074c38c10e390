import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyMessage from "~/components/EmptyMessage";
import Notice from "~/components/Notice";
import SectionTitle from "~/components/SectionTitle";
import Headline from "~/containers/Headline";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import SourceContent from "~/containers/SourceContent";
import SourceFooter from "~/containers/SourceFooter";
import SourceWarning from "~/containers/SourceWarning";
import useSourceQuery from "~/hooks/useSourceQuery";

import StoryCard from "./StoryCard";

function MissingOutlets({ source }) {
  const { t } = useTranslation();
  const names = source.providers
    .filter((provider) => !provider.isAvailable)
    .map((provider) => provider.name);

  if (!source.isAvailable || names.length === 0) {
    return null;
  }

  return (
    <Notice
      testID="news-missing-outlets"
      tone="warning"
      icon="alert-outline"
      text={t("news.missingOutlets", { names: names.join(", ") })}
    />
  );
}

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

export default function News({ title, tabs }) {
  const { t } = useTranslation();
  const query = useSourceQuery("/news");

  return (
    <Screen
      testID="news-screen"
      title={title}
      headerContent={tabs}
      updatedAt={query.updatedAt}
    >
      <SourceContent query={query} skeletonRowCounts={[2, 2, 4]}>
        {(stories) => (
          <ScrollContent onRefresh={query.refetch}>
            <SourceWarning source={query.source} />
            <MissingOutlets source={query.source} />
            <Stories stories={stories} />
            {stories.length === 0 && (
              <EmptyMessage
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
            <SourceFooter source={query.source} />
          </ScrollContent>
        )}
      </SourceContent>
    </Screen>
  );
}
