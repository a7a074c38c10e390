import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import useCommune from "~/hooks/useCommune";
import usePosition from "~/hooks/usePosition";
import { isNearby } from "~/lib/posts";
import { prependPost, refreshQueries } from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { revealPublishedPost } from "~/stores/feed";
import { showToast } from "~/stores/toast";

import publishDraft from "./publishDraft";

/** Returns the mutation that publishes the draft and returns to the top of Nearby. */
export default function usePublishing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commune = useCommune();
  const position = usePosition();

  return useMutation({
    mutationFn: () => publishDraft(commune.code),
    onSuccess({ post, isDraftKept }) {
      const isInFeed = post.lat === null || isNearby(position ?? commune, post);
      if (isInFeed) {
        prependPost({ commune: commune.code }, post);
      }
      refreshQueries("/posts");
      revealPublishedPost(post.id);
      notificationAsync(NotificationFeedbackType.Success);
      const outcome = isInFeed ? "published" : "publishedElsewhere";
      showToast(
        t(`community.compose.${isDraftKept ? "alreadyPublished" : outcome}`, {
          place: post.place,
        }),
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError(error) {
      notificationAsync(NotificationFeedbackType.Error);
      showErrorToast(error);
    },
  });
}
