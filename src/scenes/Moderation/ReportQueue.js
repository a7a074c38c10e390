import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "~/components/ConfirmDialog";
import SkeletonGroup from "~/components/SkeletonGroup";
import PagedList from "~/containers/PagedList";
import PostSkeleton from "~/containers/PostCard/PostSkeleton";

import ReportCard from "./ReportCard";
import useReportQueue from "./useReportQueue";

export default function ReportQueue() {
  const { t } = useTranslation();
  const { query, isFetching, decision } = useReportQueue();
  // It outlives `isConfirming`, so the dialog keeps its text while it fades out.
  const [proposal, setProposal] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingDecision = decision.isPending ? decision.variables : null;

  function handleAction(report, action) {
    if (action === "dismiss") {
      decision.mutate({ report, action });
    } else {
      setProposal({ report, action });
      setIsConfirming(true);
    }
  }

  function handleConfirm() {
    setIsConfirming(false);
    decision.mutate(proposal);
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            pendingAction={
              pendingDecision?.report.id === item.id
                ? pendingDecision.action
                : null
            }
            onAction={(action) => handleAction(item, action)}
          />
        )}
        skeleton={
          <SkeletonGroup>
            <PostSkeleton hasPhoto />
            <PostSkeleton />
          </SkeletonGroup>
        }
        empty={{
          testID: "moderation-empty",
          icon: "shield-check-outline",
          title: t("moderation.empty.title"),
          text: t("moderation.empty.text"),
          action: {
            label: t("moderation.empty.action"),
            icon: "refresh",
            mode: "tonal",
            isLoading: isFetching,
            onPress: () => query.refetch(),
          },
        }}
      />
      {proposal && (
        <ConfirmDialog
          isVisible={isConfirming}
          title={t(`moderation.${proposal.action}.title`, {
            name: proposal.report.author?.displayName,
          })}
          text={t(`moderation.${proposal.action}.text`)}
          confirmLabel={t(`moderation.${proposal.action}.action`)}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
