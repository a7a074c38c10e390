import { fireEvent, screen } from "@testing-library/react-native";

import { useToastStore } from "~/stores/toast";
import { buildUser, signInAs } from "~/testing/factories/accounts";
import { NOW } from "~/testing/factories/common";
import { renderWithProviders } from "~/testing/render";
import {
  getApiRequests,
  stubApiResponse,
  stubNetworkFailure,
} from "~/testing/server";

import Moderation from ".";

function stubQueue(results) {
  stubApiResponse("/moderation/reports", { results, next: null });
}

async function renderQueue(overrides) {
  signInAs(buildUser({ role: "moderator" }));
  stubQueue([
    {
      id: "report",
      postId: "post",
      replyId: null,
      author: buildUser({ displayName: "Tomás" }),
      text: "Vendo entradas",
      postText: null,
      photos: [],
      createdAt: NOW,
      reportedAt: NOW,
      reportCount: 2,
      reasons: [{ reason: "spam", count: 2 }],
      isHidden: false,
      ...overrides,
    },
  ]);
  renderWithProviders(<Moderation />);
  await screen.findByText("Vendo entradas");
}

function stubDecision(route, status) {
  const path = `/moderation/reports/report/${route}`;
  stubApiResponse(path, {}, { method: "POST", status });
  stubQueue([]);
}

test("a member is told that the screen is for moderators", () => {
  signInAs();

  renderWithProviders(<Moderation />);

  expect(screen.getByTestId("moderation-forbidden")).toBeOnTheScreen();
});

test("a guest is offered to sign in", () => {
  renderWithProviders(<Moderation />);

  expect(screen.getByTestId("members-only")).toBeOnTheScreen();
});

test("a failed first load offers a retry", async () => {
  signInAs(buildUser({ role: "moderator" }));
  stubNetworkFailure("/moderation/reports");

  renderWithProviders(<Moderation />);

  expect(await screen.findByTestId("load-failure")).toBeOnTheScreen();
});

test("a reported reply shows the post that it answers", async () => {
  await renderQueue({ replyId: "reply", postText: "¿Hay luz?" });

  expect(screen.getByText("¿Hay luz?")).toBeOnTheScreen();
});

test("the assistant cannot be suspended", async () => {
  await renderQueue({ author: null });

  expect(screen.queryByTestId("moderation-suspend")).toBeNull();
});

test("a suspension waits for a confirmation that names the author", async () => {
  await renderQueue();

  fireEvent.press(screen.getByTestId("moderation-suspend"));

  expect(await screen.findByText("¿Suspender a Tomás?")).toBeOnTheScreen();
  expect(getApiRequests("/moderation/reports/report/suspend-author")).toEqual(
    [],
  );
});

test("a report that another moderator decided leaves the queue", async () => {
  await renderQueue();
  stubDecision("dismiss", 404);

  fireEvent.press(screen.getByTestId("moderation-dismiss"));

  expect(await screen.findByTestId("moderation-empty")).toBeOnTheScreen();
  expect(useToastStore.getState().message).toMatch(/ya estaba resuelto/);
});
