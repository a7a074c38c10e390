import {
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import IconButton from "~/components/IconButton";
import LoadFailure from "~/components/LoadFailure";
import SectionTitle from "~/components/SectionTitle";
import BlockDialog from "~/containers/ContentMenu/BlockDialog";
import PostList from "~/containers/PostList";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import usePagedQuery from "~/hooks/usePagedQuery";
import useRequireMember from "~/hooks/useRequireMember";
import { buildFeedOptions, buildProfileOptions } from "~/network/community";
import { useCurrentUser } from "~/stores/session";

import ProfileCard from "./ProfileCard";
import ProfileSkeleton from "./ProfileSkeleton";

export default function Profile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useRoute().params;
  const isFocused = useIsFocused();
  const requireMember = useRequireMember();
  const isOwn = useCurrentUser()?.id === id;
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { data, dataUpdatedAt, isPending, error, refetch } = useQuery({
    ...buildProfileOptions(id),
    subscribed: isFocused,
  });
  const posts = usePagedQuery(buildFeedOptions({ author: id }));
  const isGone = error?.status === 404;
  const profile = isGone ? undefined : data;
  const canBlock = profile && !isOwn && !profile.isBlocked;

  function refresh() {
    refetch();
    return posts.refetch();
  }

  return (
    <Screen
      testID="profile-screen"
      title={t("community.profile.title")}
      updatedAt={dataUpdatedAt}
      actions={
        canBlock && (
          <IconButton
            testID="profile-block"
            icon="account-cancel-outline"
            label={t("community.block.action")}
            color="onHeader"
            onPress={() => requireMember(() => setIsConfirmingBlock(true))}
          />
        )
      }
    >
      {profile && !profile.isBlocked ? (
        <PostList
          key={id}
          query={posts}
          onRefresh={refresh}
          header={
            <>
              <ProfileCard profile={profile} isOwn={isOwn} />
              <SectionTitle title={t("community.profile.posts")} />
            </>
          }
          empty={
            <EmptyMessage
              testID="profile-empty"
              icon="message-text-clock-outline"
              title={t("community.profile.emptyTitle")}
              text={t("community.profile.emptyText")}
              action={
                isOwn && {
                  label: t("community.feed.compose"),
                  icon: "pencil",
                  onPress: () => navigation.navigate("Compose"),
                }
              }
            />
          }
        />
      ) : (
        <ScrollContent>
          {isPending && <ProfileSkeleton />}
          {profile && (
            <>
              <ProfileCard profile={profile} isOwn={isOwn} />
              <EmptyMessage
                testID="profile-blocked"
                icon="account-cancel-outline"
                title={t("community.block.blockedTitle")}
                text={t("community.block.blockedText")}
              />
            </>
          )}
          {isGone && (
            <EmptyMessage
              testID="profile-gone"
              icon="account-off-outline"
              title={t("community.profile.goneTitle")}
              text={t("community.profile.goneText")}
              action={{
                label: t("common.back"),
                onPress: () => navigation.goBack(),
              }}
            />
          )}
          {error && !profile && !isGone && (
            <LoadFailure error={error} onRetry={refresh} />
          )}
        </ScrollContent>
      )}
      {isConfirmingBlock && isFocused && canBlock && (
        <BlockDialog
          user={profile}
          onClose={() => setIsConfirmingBlock(false)}
        />
      )}
    </Screen>
  );
}
