import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { requestApi } from "~/network/client";
import Account from "~/scenes/Account";
import { getCurrentUser, useSessionStore } from "~/stores/session";
import {
  buildUser,
  SESSION_TOKEN,
  signInAs,
} from "~/testing/factories/accounts";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { getApiRequests, stubApiResponse } from "~/testing/server";

import useSessionSync from "./useSessionSync";

function Subject() {
  useSessionSync();
  return <Account />;
}

function renderSubject(options) {
  renderWithProviders(<Subject />, { routeNames: ["SignIn"], ...options });
}

function stubUnauthorized(path, buildBody = () => ({})) {
  stubApiResponse(path, buildBody, { status: 401 });
}

function requestBlocks() {
  return requestApi("GET", "/blocks").catch((error) => error);
}

test("a member's request carries the token", async () => {
  signInAs();

  await requestBlocks();

  const [{ headers }] = getApiRequests("/blocks");
  expect(headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
});

test("a guest's request carries no token", async () => {
  await requestBlocks();

  const [{ headers }] = getApiRequests("/blocks");
  expect(headers).not.toHaveProperty("authorization");
});

test("a 401 ends the session and opens SignIn", async () => {
  signInAs();
  stubUnauthorized("/me");

  renderSubject();

  await waitFor(() => expect(getCurrentRoute().name).toBe("SignIn"));
  expect(getCurrentUser()).toBeNull();
});

test("a 401 for a previous token keeps the new session", async () => {
  const user = signInAs();
  stubUnauthorized("/blocks", () => {
    useSessionStore.setState({ token: "new-token" });
    return {};
  });

  await requestBlocks();

  expect(getCurrentUser()).toBe(user);
});

test("a 401 that overtakes the response to a deletion does not open SignIn", async () => {
  signInAs();
  stubUnauthorized("/blocks");
  stubApiResponse("/me", requestBlocks, { method: "DELETE", status: 204 });
  renderSubject();

  fireEvent.press(screen.getByTestId("account-delete"));
  fireEvent.press(await screen.findByTestId("dialog-confirm"));

  await waitFor(() => expect(getCurrentUser()).toBeNull());
  expect(getCurrentRoute().name).toBe("Subject");
});

test("a role granted on the server appears without signing in again", async () => {
  signInAs();
  stubApiResponse("/me", buildUser({ role: "moderator" }));

  renderSubject();

  expect(await screen.findByTestId("account-moderation")).toBeOnTheScreen();
});

test("the app's language is saved to the account", async () => {
  signInAs();
  stubApiResponse("/me", ({ body }) => buildUser(body), { method: "PATCH" });

  renderSubject({ language: "en" });

  await waitFor(() => expect(getCurrentUser().locale).toBe("en"));
});
