import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "~/components/BottomSheet";
import ListRow from "~/components/ListRow";
import { useCurrentUser } from "~/stores/session";

import BlockDialog from "./BlockDialog";
import DeleteDialog from "./DeleteDialog";
import ReportSheet from "./ReportSheet";

/**
 * The actions on `post`, or on its `reply`: Delete for the author, Report and Block for others.
 * `initialStep` skips the list. `onPostRemoved` runs once the member can no longer see the post.
 */
export default function ContentMenu({
  post,
  reply,
  initialStep,
  onClose,
  onPostRemoved,
}) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const user = useCurrentUser();
  const [step, setStep] = useState(initialStep);
  // The assistant's reply has no author.
  const { author } = reply ?? post;

  // A portal would cover the SignIn screen that a 401 opens.
  if (!isFocused || !user) {
    return null;
  }
  // A guest who chose Report can turn out to be the author after signing in.
  const isAuthor = author?.id === user.id;
  if (step === "report" && !isAuthor) {
    return <ReportSheet post={post} reply={reply} onClose={onClose} />;
  }
  if (step === "delete") {
    return (
      <DeleteDialog
        post={post}
        reply={reply}
        onClose={onClose}
        onPostDeleted={onPostRemoved}
      />
    );
  }
  if (step === "block") {
    return (
      <BlockDialog
        user={author}
        onClose={onClose}
        onBlocked={author.id === post.author.id ? onPostRemoved : undefined}
      />
    );
  }

  return (
    <BottomSheet
      testID="content-menu"
      title={t("community.post.options")}
      onDismiss={onClose}
    >
      {isAuthor ? (
        <ListRow
          testID="menu-delete"
          icon="trash-can-outline"
          tone="critical"
          title={t("community.remove.action")}
          onPress={() => setStep("delete")}
        />
      ) : (
        <ListRow
          testID="menu-report"
          icon="flag-outline"
          title={t("community.report.action")}
          onPress={() => setStep("report")}
        />
      )}
      {author && !isAuthor && (
        <ListRow
          testID="menu-block"
          hasDivider
          icon="account-cancel-outline"
          tone="critical"
          title={t("community.block.actionWithName", {
            name: author.displayName,
          })}
          onPress={() => setStep("block")}
        />
      )}
    </BottomSheet>
  );
}
