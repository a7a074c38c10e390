import { screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { saveVehicle, useVehicleStore } from "~/stores/vehicle";
import {
  buildEpisode,
  buildInactiveDay,
  buildRestrictionDay,
} from "~/testing/factories/transport";
import { renderTransport } from "~/testing/transport";

const DAYS = [
  buildRestrictionDay(),
  buildRestrictionDay({ date: "2026-07-15", digits: [2, 3] }),
];

function renderDays(days, options) {
  return renderTransport("/restrictions", days, options);
}

function getCard() {
  return screen.getByTestId("transport-restriction");
}

test("shows the hours and the digits of both groups", async () => {
  await renderDays([buildRestrictionDay()]);

  expect(screen.getByText("07:30–21:00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Con sello verde: 0, 1")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Sin sello verde: 0, 1, 2, 3"),
  ).toBeOnTheScreen();
});

test.each([
  [{ state: "unrestricted" }, /fin de semana/],
  [{ isHoliday: true }, /feriado/],
  [{ state: "out_of_season" }, /Fuera de temporada/],
  [{ state: "not_published" }, /no tenemos el calendario/],
  [{ episode: buildEpisode("preemergencia") }, /Solo rige la restricción del/],
])("explains a day without digits: %j", async (overrides, expected) => {
  await renderDays([buildInactiveDay(overrides)]);

  expect(getCard()).toHaveTextContent(expected);
});

test("turns the cached tomorrow into today after midnight", async () => {
  await renderDays(DAYS, { now: "2026-07-15T00:01:00-04:00" });

  expect(screen.queryByTestId("restriction-2026-07-14")).toBeNull();
  expect(screen.getByTestId("restriction-2026-07-15")).toHaveTextContent(
    /^Hoy/,
  );
});

test("shows no digits once both cached days have passed", async () => {
  await renderDays(DAYS, { now: "2026-07-16T08:00:00-04:00" });

  expect(getCard()).toHaveTextContent(/Conéctate para ver la restricción/);
});

test("replaces the verdict once today's hours have ended", async () => {
  saveVehicle({ digit: 0, group: "catalytic" });

  await renderDays([DAYS[0]], { now: "2026-07-14T21:00:00-04:00" });

  expect(screen.getByText("Ya terminó")).toBeOnTheScreen();
  expect(screen.queryByText("Te toca")).toBeNull();
});

test("keeps the digits when the episode source has never responded", async () => {
  await renderDays(DAYS, { source: { isAvailable: false, fetchedAt: null } });

  expect(screen.getByLabelText("Con sello verde: 0, 1")).toBeOnTheScreen();
  expect(screen.getByTestId("restriction-source-warning")).toBeOnTheScreen();
});

test("opens the notice of a declared episode", async () => {
  const episode = buildEpisode("alerta");
  await renderDays([buildRestrictionDay({ episode })]);

  await userEvent.press(screen.getByText("Alerta ambiental"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(episode.url);
});

test("tells on which day a newly saved vehicle is restricted", async () => {
  await renderDays(DAYS);

  await userEvent.press(screen.getByTestId("vehicle-edit"));
  await userEvent.press(screen.getByTestId("vehicle-digit-0"));
  await userEvent.press(screen.getByTestId("vehicle-group-catalytic"));
  await userEvent.press(screen.getByTestId("vehicle-save"));

  expect(getCard()).toHaveTextContent(/Hoy.*Te toca.*Mañana.*No te toca/);
});

test("does not save a vehicle without its group", async () => {
  await renderDays(DAYS);

  await userEvent.press(screen.getByTestId("vehicle-edit"));
  await userEvent.press(screen.getByTestId("vehicle-digit-0"));

  expect(screen.getByTestId("vehicle-save")).toBeDisabled();
});

test("removes the saved vehicle", async () => {
  saveVehicle({ digit: 0, group: "catalytic" });
  await renderDays(DAYS);

  await userEvent.press(screen.getByTestId("vehicle-edit"));
  await userEvent.press(screen.getByTestId("vehicle-remove"));

  expect(useVehicleStore.getState().vehicle).toBeNull();
});
