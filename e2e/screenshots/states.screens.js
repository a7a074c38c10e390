// The states that every screen of public data shares.
const { disconnectApi, launchApp } = require("../support/app");
const { expect, test } = require("../support/fixtures");
const { API_URL } = require("../support/stack");

const { captureScreen } = require("./capture");

const PATHS = {
  home: "/",
  earthquakes: "/earthquakes",
  "earthquake-detail": "/earthquakes/csn-0",
  weather: "/weather",
  transport: "/transport",
  pharmacies: "/pharmacies",
  finance: "/explore/finance",
  news: "/explore/news",
  movies: "/explore/movies",
  sources: "/sources",
};
const DATA_URL = new RegExp(
  `^${API_URL}/(home|earthquakes|weather|subway|restrictions|fuel-prices|traffic-alerts|pharmacies|indicators|news|movies|sources)`,
);

/** Installs the app with `handleRoute` answering every request for public data. */
async function launchWithRoute(page, handleRoute) {
  await page.route(DATA_URL, handleRoute);
  await launchApp(page);
}

async function captureScreens(page, state, names, { testID, ...options }) {
  for (const name of names) {
    await page.goto(PATHS[name]);
    await expect(page.getByTestId(testID).last()).toBeVisible();
    await captureScreen(page, `${name}-${state}`, options);
  }
}

/** Returns a route handler that passes each source response through `change`. */
function changeResponses(change) {
  return async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const isHome = new URL(route.request().url()).pathname === "/home";
    const json = isHome
      ? Object.fromEntries(
          Object.entries(body).map(([name, tile]) => [name, change(tile)]),
        )
      : change(body);
    await route.fulfill({ response, json });
  };
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("first load", async ({ page }) => {
  await launchWithRoute(page, () => {});
  await captureScreens(page, "loading", Object.keys(PATHS), {
    testID: "skeleton",
    isLoading: true,
  });
});

test("failed with nothing cached", async ({ page }) => {
  await launchWithRoute(page, (route) =>
    route.fulfill({
      status: 503,
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await captureScreens(page, "failed", Object.keys(PATHS), {
    testID: "load-failure",
  });
});

test("sources that have never delivered", async ({ page }) => {
  await launchWithRoute(
    page,
    changeResponses((body) => ({
      ...body,
      data: null,
      source: { ...body.source, isAvailable: false, fetchedAt: null },
    })),
  );
  await captureScreen(page, "home-no-data", { isFullHeight: true });
  await captureScreens(page, "no-data", ["earthquakes", "weather"], {
    testID: "load-failure",
  });
});

test("unavailable sources", async ({ page }) => {
  await launchWithRoute(
    page,
    changeResponses((body) => ({
      ...body,
      source: { ...body.source, isAvailable: false },
    })),
  );
  await captureScreen(page, "home-unavailable", { isFullHeight: true });
  await captureScreens(page, "unavailable", ["news", "movies"], {
    testID: "source-warning",
  });
});

test("empty lists", async ({ page }) => {
  await page.route(
    new RegExp(`^${API_URL}/(pharmacies|news|movies\\?)`),
    changeResponses((body) => ({ ...body, data: [] })),
  );
  await launchApp(page);
  await captureScreens(page, "empty", ["pharmacies"], {
    testID: "pharmacies-empty",
  });
  await captureScreens(page, "empty", ["news"], { testID: "news-empty" });
  await captureScreens(page, "empty", ["movies"], {
    testID: "movies-no-showtimes",
  });
});

test("offline with Home's data", async ({ page }) => {
  await launchApp(page);
  await page.waitForFunction(() =>
    localStorage.getItem("altiro.queryCache")?.includes('"indicators"'),
  );
  await disconnectApi(page);
  await captureScreens(page, "offline", ["earthquakes", "weather", "finance"], {
    testID: "offline-banner",
  });
});
