import { screen, userEvent } from "@testing-library/react-native";

import { buildCommune } from "~/testing/factories/common";
import { renderWithProviders } from "~/testing/render";
import { getApiRequests, stubNetworkFailure } from "~/testing/server";
import { renderTransport, stubTransportRoutes } from "~/testing/transport";

import Transport from ".";

test("shows and requests only fuel outside Greater Santiago", async () => {
  stubTransportRoutes();
  const commune = buildCommune({ code: "05101", isGreaterSantiago: false });

  renderWithProviders(<Transport />, { commune });

  await screen.findByTestId("transport-fuel");
  expect(screen.getAllByTestId(/^transport-(?!screen)/)).toHaveLength(1);
  expect(getApiRequests("/subway")).toEqual([]);
});

test("keeps the other sections when one request fails", async () => {
  stubTransportRoutes();
  stubNetworkFailure("/subway");

  renderWithProviders(<Transport />);

  await screen.findByTestId("transport-subway-failure");
  expect(await screen.findByTestId("transport-fuel")).toBeOnTheScreen();
});

test("loads every section on a retry after all of them failed", async () => {
  renderWithProviders(<Transport />);
  await screen.findByTestId("load-failure");
  stubTransportRoutes();

  await userEvent.press(screen.getByRole("button", { name: "Reintentar" }));

  expect(await screen.findByTestId("transport-traffic")).toBeOnTheScreen();
});

test("says that a source has never delivered data", async () => {
  await renderTransport("/subway", null);

  expect(screen.getByTestId("transport-subway")).toHaveTextContent(
    /Todavía no recibimos datos/,
  );
});
