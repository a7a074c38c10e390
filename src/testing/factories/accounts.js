import { useSessionStore } from "~/stores/session";

import { NOW } from "./common";

export const SESSION_TOKEN = "session-token";

export function buildUser(overrides) {
  return {
    id: "7d1f6c0e-52b4-4f0a-9a53-0c6f3e1b2a90",
    email: "camila@example.com",
    displayName: "Camila R.",
    avatarUrl: null,
    locale: "es",
    role: "member",
    hasAcceptedRules: true,
    createdAt: NOW,
    ...overrides,
  };
}

export function signInAs(user = buildUser()) {
  useSessionStore.setState({
    token: SESSION_TOKEN,
    user,
    cacheOwnerId: user.id,
  });
  return user;
}
