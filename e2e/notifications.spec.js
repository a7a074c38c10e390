const {
  disconnectApi,
  getSystemCalls,
  launchApp,
  reconnectApi,
} = require("./support/app");
const { expect } = require("./support/fixtures");
const { createMember, signIn } = require("./support/members");
const {
  readPushes,
  setNotificationPermission,
  test,
  waitForDeviceSave,
} = require("./support/notifications");
const { callControl } = require("./support/stack");

// Far from the default event, so that the two are not merged into one.
const NORTHERN_EVENT = { lat: -21.2, lng: -69.9, place: "60 km al S de Pica" };

async function launchWithPermission(page, options) {
  await setNotificationPermission(page, "granted");
  await waitForDeviceSave(page, () => launchApp(page, options));
}

async function openSettings(page) {
  await page.getByTestId("header-inbox").click();
  await page.getByTestId("inbox-settings").click();
}

function waitForPush(page, { eventKey }) {
  return expect.poll(() => readPushes(page, eventKey)).toHaveLength(1);
}

test("acceptance check 6: a 5.4 earthquake pushes once, and its repeat does not", async ({
  page,
  addEarthquake,
}) => {
  await launchWithPermission(page);

  const earthquake = await addEarthquake({ magnitude: 5.4 });

  await expect(page.getByTestId("system-notification")).toContainText("5,4");
  await earthquake.publish({ magnitude: 5.4 });
  // A second push for the repeat would be queued before this later event's.
  await waitForPush(page, await addEarthquake(NORTHERN_EVENT));
  expect(await readPushes(page, earthquake.eventKey)).toHaveLength(1);
});

test("a revision from 4.8 to 5.3 pushes once", async ({
  page,
  addEarthquake,
}) => {
  await launchWithPermission(page);
  const earthquake = await addEarthquake({ magnitude: 4.8 });

  await earthquake.publish({ magnitude: 5.3 });

  await expect
    .poll(() => readPushes(page, earthquake.eventKey))
    .toMatchObject([{ title: "Sismo de magnitud 5,3" }]);
});

test("tapping a notification opens its earthquake", async ({
  page,
  addEarthquake,
}) => {
  await launchWithPermission(page);
  const { id } = await addEarthquake({ magnitude: 5.4 });

  await page.getByTestId("system-notification").getByText("5,4").click();

  await expect(page).toHaveURL(new RegExp(`/earthquakes/${id}$`));
});

test("the bell counts an alert until the inbox is opened", async ({
  page,
  addEarthquake,
}) => {
  await waitForDeviceSave(page, () => launchApp(page));
  await addEarthquake({ magnitude: 5.4 });
  await expect(page.getByTestId("header-inbox-badge")).toHaveText("1");

  await page.getByTestId("header-inbox").click();
  await expect(page.getByTestId("inbox-entry")).toContainText("Tongoy");
  await page.getByTestId("header-back").click();

  await expect(page.getByTestId("header-inbox-badge")).toHaveCount(0);
});

test("a traffic notification opens the Transport tab from another screen", async ({
  page,
}) => {
  await launchWithPermission(page);
  await openSettings(page);
  await waitForDeviceSave(page, () =>
    page.getByTestId("notification-toggle-traffic").click(),
  );
  const text = `Colisión en la pista izquierda, aviso ${Date.now()}`;
  await callControl("POST", "traffic-incidents", { place: "Ñuñoa", text });

  await page.getByTestId("system-notification").click();

  await callControl("DELETE", "traffic-incidents");
  await expect(page).toHaveURL(/\/transport$/);
  await expect(page.getByTestId("notification-settings-screen")).toHaveCount(0);
});

test("a member is notified when someone they follow posts", async ({
  page,
}) => {
  const [follower, author] = [await createMember(), await createMember()];
  await follower.callApi("POST", `/follows/${author.id}`);
  await launchWithPermission(page);
  await waitForDeviceSave(page, () => signIn(page, follower));

  const post = await author.callApi("POST", "/posts", {
    text: "Se cortó la luz en el centro",
    commune: "04102",
  });

  await page.getByTestId("system-notification").getByText("luz").click();
  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}$`));
  await author.callApi("DELETE", `/posts/${post.id}`);
});

test("a change made offline survives a restart and is sent on reconnection", async ({
  page,
}) => {
  await launchWithPermission(page);
  await openSettings(page);
  await disconnectApi(page);
  await page.getByTestId("notification-radius-200").click();
  await page.reload();
  await expect(page.getByTestId("notification-unsent")).toBeVisible();

  const device = await waitForDeviceSave(page, () => reconnectApi(page));

  expect(device.prefs.maxDistanceKm).toBe(200);
  await expect(page.getByTestId("notification-unsent")).toHaveCount(0);
});

test("a blocked permission greys the toggles out and links to the system settings", async ({
  page,
}) => {
  await setNotificationPermission(page, "blocked");
  await launchApp(page);
  await openSettings(page);

  await page.getByTestId("notification-open-settings").click();

  await expect(page.getByRole("switch", { disabled: true })).toHaveCount(5);
  expect(await getSystemCalls(page)).toMatchObject([{ name: "openSettings" }]);
});

test("a guest deletes the data of their device", async ({
  page,
  addEarthquake,
}) => {
  await waitForDeviceSave(page, () => launchApp(page));
  await waitForPush(page, await addEarthquake({ magnitude: 5.4 }));
  await page.getByTestId("header-account").click();

  await page.getByTestId("account-delete-device").click();
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByText("Eliminamos los datos")).toBeVisible();
  await page.goto("/inbox");
  await expect(page.getByTestId("inbox-empty")).toBeVisible();
});
