import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import useRequireMember from "~/hooks/useRequireMember";

import ContentMenu from ".";

/** Returns the stable `openMenu({ post, reply?, initialStep? })` and the `menu` to render. */
export default function useContentMenu({ onPostRemoved } = {}) {
  const requireMember = useRequireMember();
  const [target, setTarget] = useState(null);

  const openMenu = useCallback(
    (nextTarget) => {
      Keyboard.dismiss();
      requireMember(() => setTarget(nextTarget));
    },
    [requireMember],
  );
  const menu = target && (
    <ContentMenu
      {...target}
      onClose={() => setTarget(null)}
      onPostRemoved={onPostRemoved}
    />
  );

  return { openMenu, menu };
}
