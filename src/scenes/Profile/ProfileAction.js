import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useRequireMember from "~/hooks/useRequireMember";
import useUnblock from "~/hooks/useUnblock";
import { setFollowing } from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";

/** Edit on the member's own profile, Unblock on a blocked one, and otherwise Follow. */
export default function ProfileAction({ profile, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const { id, isFollowing } = profile;
  const follow = useMutation({
    mutationFn: (shouldFollow) => setFollowing(id, shouldFollow),
    onSuccess: () => selectionAsync(),
    onError: showErrorToast,
  });
  const unblock = useUnblock(profile);

  if (isOwn) {
    return (
      <Button
        testID="profile-edit"
        mode="outlined"
        icon="pencil-outline"
        label={t("auth.editProfile.title")}
        onPress={() => navigation.navigate("EditProfile")}
      />
    );
  }
  if (profile.isBlocked) {
    return (
      <Button
        testID="profile-unblock"
        mode="outlined"
        icon="account-check-outline"
        label={t("community.block.undo")}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    );
  }
  return (
    <Button
      testID={isFollowing ? "profile-unfollow" : "profile-follow"}
      mode={isFollowing ? "tonal" : "filled"}
      icon={isFollowing ? "check" : "account-plus-outline"}
      label={t(`community.profile.${isFollowing ? "isFollowing" : "follow"}`)}
      accessibilityHint={
        isFollowing ? t("community.profile.unfollowHint") : undefined
      }
      isLoading={follow.isPending}
      onPress={() => requireMember(() => follow.mutate(!isFollowing))}
    />
  );
}
