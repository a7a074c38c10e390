import { screen, userEvent } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildIndicator } from "~/testing/factories/indicators";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";

import IndicatorsTile from "./IndicatorsTile";

test("shows a value in Chilean notation", () => {
  const response = buildSourceResponse([buildIndicator({ value: 39_485.65 })]);

  renderWithProviders(<IndicatorsTile response={response} />);

  expect(screen.getByText("$39.485,65")).toBeOnTheScreen();
});

test("warns when the source is unavailable", () => {
  const response = buildSourceResponse([buildIndicator()], {
    isAvailable: false,
  });

  renderWithProviders(<IndicatorsTile response={response} />);

  expect(screen.getByText("Fuente no disponible")).toBeOnTheScreen();
});

test("opens Finance", async () => {
  const response = buildSourceResponse([buildIndicator()]);
  renderWithProviders(<IndicatorsTile response={response} />, {
    routeNames: ["Explore"],
  });

  await userEvent.press(screen.getByRole("button"));

  expect(getCurrentRoute()).toMatchObject({
    name: "Explore",
    params: { tab: "finance" },
  });
});
