import { useMutation } from "@tanstack/react-query";

import { requestApi } from "~/network/client";

export default function useSendCode(options) {
  return useMutation({
    mutationFn: (email) =>
      requestApi("POST", "/auth/code", { body: { email } }),
    ...options,
  });
}
