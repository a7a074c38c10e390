import { useTranslation } from "react-i18next";

import TopTabs from "~/components/TopTabs";
import MemberContent from "~/containers/MemberContent";
import TabScreen from "~/containers/TabScreen";
import { selectFeed, useFeedStore } from "~/stores/feed";

import Feed from "./Feed";
import useFeed from "./useFeed";

const FEEDS = ["nearby", "following"];

export default function Community() {
  const { t } = useTranslation();
  const { feed, lastPublishedId } = useFeedStore();
  const { query, listKey, newPostCount } = useFeed(feed);
  const feedList = (
    <Feed
      key={`${listKey}:${lastPublishedId}`}
      feed={feed}
      query={query}
      newPostCount={newPostCount}
    />
  );

  return (
    <TabScreen
      testID="community-screen"
      title={t("community.title")}
      updatedAt={query.updatedAt}
    >
      <TopTabs
        testID="feed"
        options={FEEDS.map((value) => ({
          value,
          label: t(`community.feed.${value}`),
        }))}
        value={feed}
        onChange={selectFeed}
      />
      {feed === "nearby" ? (
        feedList
      ) : (
        <MemberContent
          prompt={{
            testID: "feed-guest",
            icon: "account-heart-outline",
            title: t("community.feed.guestFollowing.title"),
            text: t("community.feed.guestFollowing.text"),
          }}
        >
          {() => feedList}
        </MemberContent>
      )}
    </TabScreen>
  );
}
