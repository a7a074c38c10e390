import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import TopTabs from "~/components/TopTabs";
import ScrollContent from "~/containers/ScrollContent";
import TabScreen from "~/containers/TabScreen";
import { selectFeed, useFeedStore } from "~/stores/feed";

import Feed from "./Feed";
import useFeed from "./useFeed";

const FEEDS = ["nearby", "following"];

export default function Community() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed, lastPublishedId } = useFeedStore();
  const { query, listKey, needsSignIn, newPostCount } = useFeed(feed);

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
      {needsSignIn ? (
        <ScrollContent>
          <EmptyMessage
            testID="feed-guest"
            icon="account-heart-outline"
            title={t("community.feed.guestFollowing.title")}
            text={t("community.feed.guestFollowing.text")}
            action={{
              label: t("community.signIn"),
              onPress: () => navigation.navigate("SignIn"),
            }}
          />
        </ScrollContent>
      ) : (
        <Feed
          key={`${listKey}:${lastPublishedId}`}
          feed={feed}
          query={query}
          newPostCount={newPostCount}
        />
      )}
    </TabScreen>
  );
}
