import { screen, userEvent } from "@testing-library/react-native";

import { buildDailySummary } from "~/testing/factories/assistant";
import { buildSourceResponse } from "~/testing/factories/common";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { stubApiResponse } from "~/testing/server";

import DailySummary from ".";

function renderSummary(summary, options) {
  stubApiResponse("/daily-summary", buildSourceResponse(summary));
  renderWithProviders(<DailySummary />, options);
}

test("a story opens its article", async () => {
  const summary = buildDailySummary();
  const [{ title, url }] = summary.stories;
  renderSummary(summary, { routeNames: ["Article"] });

  await userEvent.press(await screen.findByText(title));

  expect(getCurrentRoute()).toMatchObject({ name: "Article", params: { url } });
});

test("English says that the headlines are in Spanish", async () => {
  renderSummary(buildDailySummary(), { language: "en" });

  expect(await screen.findByText(/in Spanish/)).toBeOnTheScreen();
});

test("a day without notable earthquakes has no such section", async () => {
  renderSummary(buildDailySummary({ earthquakes: [] }));

  await screen.findByText("$39.485,65");

  expect(screen.queryByText("Sismos destacados")).not.toBeOnTheScreen();
});

test("offers a retry before the first summary", async () => {
  renderSummary(null);

  expect(
    await screen.findByRole("button", { name: "Reintentar" }),
  ).toBeEnabled();
});
