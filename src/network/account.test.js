import { QueryObserver } from "@tanstack/react-query";

import { getPostDraft, updatePostDraft } from "~/stores/drafts";
import { expireSession, getCurrentUser } from "~/stores/session";
import { buildUser, signInAs } from "~/testing/factories/accounts";
import { stubNetworkFailure } from "~/testing/server";

import { signIn, signOut } from "./account";
import { queryClient } from "./queryClient";

const FEED_KEY = ["/posts", { feed: "following" }];

test("signing out discards personal responses", async () => {
  signInAs();
  queryClient.setQueryData(FEED_KEY, "feed");

  await signOut();

  expect(queryClient.getQueryData(FEED_KEY)).toBeUndefined();
});

test("signing out discards a personal query's initial data", async () => {
  signInAs();
  const queryKey = ["/posts/{id}", { id: "post" }];
  new QueryObserver(queryClient, { queryKey, initialData: "post" });

  await signOut();

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test("signing out keeps public responses", async () => {
  signInAs();
  queryClient.setQueryData(["/indicators", {}], "indicators");

  await signOut();

  expect(queryClient.getQueryData(["/indicators", {}])).toBe("indicators");
});

test("signing out discards drafts", async () => {
  signInAs();
  updatePostDraft({ text: "Corte de luz" });

  await signOut();

  expect(getPostDraft().text).toBe("");
});

test("signing out works offline", async () => {
  signInAs();
  stubNetworkFailure("/auth/logout", { method: "POST" });

  await signOut();

  expect(getCurrentUser()).toBeNull();
});

test("signing in discards the guest's copy of the feed", async () => {
  queryClient.setQueryData(FEED_KEY, "feed");

  await signIn({ token: "token", user: buildUser() });

  expect(queryClient.getQueryData(FEED_KEY)).toBeUndefined();
});

test.each([
  ["the same member keeps", buildUser(), "Corte de luz"],
  ["another member loses", buildUser({ id: "other" }), ""],
])("after an expired session, %s the draft", async (_name, user, expected) => {
  signInAs();
  updatePostDraft({ text: "Corte de luz" });
  await expireSession();

  await signIn({ token: "token", user });

  expect(getPostDraft().text).toBe(expected);
});
