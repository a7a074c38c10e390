import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { refreshCommunity, requestById } from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";

/** Returns the mutation that unblocks `user`. It stays pending until the screens have refetched. */
export default function useUnblock(user) {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: () => requestById("DELETE", "/blocks/{id}", user.id),
    onSuccess() {
      showToast(t("community.block.undone", { name: user.displayName }));
      return refreshCommunity();
    },
    onError: showErrorToast,
  });
}
