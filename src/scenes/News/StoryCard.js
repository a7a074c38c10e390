import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Pill from "~/components/Pill";
import Headline from "~/containers/Headline";

/** A story that several outlets carry: its newest headline, then the others. */
export default function StoryCard({ story, isFirst }) {
  const { t } = useTranslation();

  return (
    <Card testID="news-story" isList>
      <Headline
        item={story}
        variant={isFirst ? "title" : "figure"}
        badge={
          <Pill
            icon="trending-up"
            label={t("news.outletCount", { count: story.outletCount })}
          />
        }
      />
      {selectOtherOutlets(story).map((item) => (
        <Headline key={item.id} item={item} variant="body" hasDivider />
      ))}
    </Card>
  );
}

/** Returns the newest headline of each outlet other than the lead's. */
function selectOtherOutlets({ source, related }) {
  return related.filter(
    (item) =>
      item.source !== source &&
      item === related.find((other) => other.source === item.source),
  );
}
