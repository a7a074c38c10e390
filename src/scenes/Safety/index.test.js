import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { renderWithProviders } from "~/testing/render";

import Safety from ".";

test.each([
  ["Llamar al 131, Ambulancia", "tel:131"],
  ["Llamar al 132, Bomberos", "tel:132"],
  ["Llamar al 133, Carabineros", "tel:133"],
])("%s dials its number", async (name, expected) => {
  renderWithProviders(<Safety />);

  await userEvent.press(screen.getByRole("button", { name }));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(expected);
});

test("shares that the user is safe", async () => {
  renderWithProviders(<Safety />, { language: "en" });

  await userEvent.press(screen.getByTestId("safety-share"));

  expect(getAdapters().system.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^I am safe/),
  );
});

test("links to SENAPRED's alerts", async () => {
  renderWithProviders(<Safety />);

  await userEvent.press(screen.getByTestId("safety-link-alerts"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(
    "https://senapred.cl/alertas/",
  );
});

test("works before a city is chosen", () => {
  renderWithProviders(<Safety />, { commune: null });

  expect(screen.getByText("Si estás en la costa")).toBeOnTheScreen();
});
