const {
  disconnectApi,
  getSystemCalls,
  launchApp,
  POSITIONS,
} = require("./support/app");
const { expect, STRONG_EARTHQUAKE, test } = require("./support/earthquakes");

const PLACE = "38 km al O de Tongoy";

function getRows(page, place) {
  return page.getByTestId("earthquake-row").filter({ hasText: place });
}

test("an event on CSN's page reaches Home, the list and the detail", async ({
  page,
  publishEarthquake,
}) => {
  await publishEarthquake(3_000_001, { magnitude: 4.4, place: PLACE });
  await launchApp(page, { position: POSITIONS.coquimbo });
  await expect(page.getByTestId("home-earthquake")).toContainText(PLACE);

  await page.getByTestId("home-earthquake").click();
  await getRows(page, PLACE).click();

  await expect(page.getByTestId("earthquake-distance")).toContainText(
    "a 63 km de ti",
  );
});

test("the map has a pin for each of the last 50 events", async ({ page }) => {
  await launchApp(page, { path: "/earthquakes" });

  await expect(page.getByTestId(/^earthquake-pin-/)).toHaveCount(50);
});

test("a revision updates the event's only row", async ({
  page,
  publishEarthquake,
}) => {
  await publishEarthquake(3_000_002, { magnitude: 3.8, place: PLACE });
  await publishEarthquake(3_000_002, { magnitude: 4.3 });

  await launchApp(page, { path: "/earthquakes" });

  await expect(getRows(page, PLACE)).toHaveText([/^4,3/]);
});

test("a link opens an event, which can be shared", async ({
  page,
  publishEarthquake,
}) => {
  const { id } = await publishEarthquake(3_000_003, { magnitude: 4.1 });
  await launchApp(page, { path: `/earthquakes/${id}` });

  await page.getByTestId("earthquake-share").click();

  const [call] = await getSystemCalls(page);
  expect(call.argument).toContain(`Sismo de magnitud 4,1: ${PLACE}`);
});

test("a link to an unknown event leads to the list", async ({ page }) => {
  await launchApp(page, { path: "/earthquakes/csn-0" });

  await page.getByText("Ver los últimos sismos").click();

  await expect(page.getByTestId("earthquakes-list")).toBeVisible();
});

test("the list, a detail and the safety screen open offline", async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByTestId("home-earthquake")).toBeVisible();
  await disconnectApi(page);

  await page.getByTestId("tab-earthquakes").click();
  await page.getByTestId("earthquake-row").first().click();
  await page
    .getByTestId("earthquake-detail-screen")
    .getByTestId("earthquake-safety")
    .click();
  await page.getByTestId("safety-call-131").click();

  expect(await getSystemCalls(page)).toEqual([
    { name: "openUrl", argument: "tel:131" },
  ]);
});

test("Home pins a strong nearby event", async ({ page, publishEarthquake }) => {
  await publishEarthquake(3_000_004, STRONG_EARTHQUAKE);
  await launchApp(page);

  await page.getByTestId("home-safety").click();

  await expect(page.getByTestId("safety-screen")).toBeVisible();
});

test("USGS supplies new events while CSN fails", async ({
  page,
  failSource,
  publishEarthquake,
}) => {
  await failSource("earthquakes", ["csn"]);
  await publishEarthquake(3_000_005, { magnitude: 4.6, place: PLACE });

  await launchApp(page, { path: "/earthquakes" });

  await expect(getRows(page, PLACE)).toContainText("USGS");
});

test.describe("in English", () => {
  test.use({ locale: "en-US" });

  test("the place is translated", async ({ page, publishEarthquake }) => {
    await publishEarthquake(3_000_006, { magnitude: 3.2, place: PLACE });

    await launchApp(page);

    await expect(page.getByTestId("home-earthquake")).toContainText(
      "38 km W of Tongoy",
    );
  });
});
