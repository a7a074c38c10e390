const { POSITIONS, disconnectApi } = require("../support/app");
const {
  getPostCard,
  openCommunity,
  pickPhotos,
  uploadPhotos,
} = require("../support/community");
const { expect, test } = require("../support/fixtures");
const { createMember } = require("../support/members");
const { API_URL } = require("../support/stack");

const { captureScreen } = require("./capture");

const LONG_TEXT =
  "Vecinos, desde las siete hay una matriz rota en la esquina y el agua ya llega a la vereda. "
    .repeat(6)
    .slice(0, 500);
const FEED_URL = `${API_URL}/posts?*`;

// Each test removes its posts, so that every variant shows the same feed.
const members = [];

async function addMember(displayName) {
  members.push(await createMember({ displayName }));
  return members.at(-1);
}

function addPost(member, fields) {
  return member.callApi("POST", "/posts", {
    commune: "13120",
    lat: -33.46,
    lng: -70.61,
    ...fields,
  });
}

/** Serves the first `postCount` posts of the real feed, with `getChanges(post, index)` merged into each post. */
function alterFeed(page, postCount, getChanges) {
  return page.route(FEED_URL, async (route) => {
    const response = await route.fetch();
    const { results } = await response.json();
    const posts = results.slice(0, postCount).map((post, index) => ({
      ...post,
      ...getChanges(post, index),
    }));
    await route.fulfill({ response, json: { results: posts, next: null } });
  });
}

test.afterEach(async ({ page }) => {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  for (const member of members.splice(0)) {
    await member.callApi("DELETE", "/me");
  }
});

test("feed, detail and profile", async ({ page }) => {
  const [viewer, josefa, benjamin] = [
    await addMember("Inés Soto"),
    await addMember("Josefa M."),
    await addMember("Benjamín O."),
  ];
  const question = await addPost(benjamin, {
    text: "@altiro ¿funciona bien la línea 1?",
  });
  const post = await addPost(josefa, {
    text: "Cerraron el sendero del cerro por barro. Mejor no suban hoy.",
    mediaIds: await uploadPhotos(page, josefa, [130, 215]),
  });
  for (const member of [viewer, benjamin]) {
    await member.callApi("PUT", `/posts/${post.id}/reaction`, {
      kind: "alert",
    });
  }
  for (const [member, text] of [
    [benjamin, "Pasé recién y el guardaparques dice que abren mañana."],
    [viewer, "¡Gracias por avisar!"],
  ]) {
    await member.callApi("POST", `/posts/${post.id}/replies`, { text });
  }
  await openCommunity(page, { member: viewer, position: POSITIONS.nunoa });
  await expect(page.getByTestId("toast")).toHaveCount(0);
  await expect(
    getPostCard(page, question.text).getByTestId("assistant-reply"),
  ).toBeAttached();
  await captureScreen(page, "community-feed");

  await addPost(benjamin, { text: "Semáforo apagado en Irarrázaval." });
  await expect(page.getByTestId("feed-new-posts")).toBeVisible();
  await captureScreen(page, "community-new-posts");

  const card = getPostCard(page, post.text);
  await card.getByTestId("post-menu").click();
  await captureScreen(page, "community-menu");
  await page.getByTestId("menu-report").click();
  await page.getByTestId("report-reason-spam").click();
  await captureScreen(page, "community-report");
  await page.getByTestId("sheet-close").click();

  await card.getByTestId("post-photo").first().click();
  await captureScreen(page, "photo-viewer");
  await page.getByTestId("viewer-screen").getByTestId("header-back").click();

  await getPostCard(page, question.text).getByTestId("post-open").click();
  await captureScreen(page, "post-detail-assistant");
  const detail = page.getByTestId("post-screen");
  await detail.getByTestId("header-back").click();
  await card.getByTestId("post-open").click();
  await captureScreen(page, "post-detail", { isFullHeight: true });
  await page.getByTestId("reply-text").fill(LONG_TEXT.slice(0, 310));
  await captureScreen(page, "post-detail-reply-too-long");

  await detail.getByTestId("post-author").click();
  await captureScreen(page, "profile");
  await page.getByTestId("profile-block").click();
  await captureScreen(page, "profile-block");
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("profile-blocked")).toBeVisible();
  await captureScreen(page, "profile-blocked");
  await page.getByTestId("profile-screen").getByTestId("header-back").click();
  await expect(page.getByTestId("post-gone")).toBeVisible();
  await captureScreen(page, "post-gone");
});

test("extreme content", async ({ page }) => {
  const author = await addMember("María de los Ángeles Errázuriz");
  for (const hues of [[20, 90, 170, 260], [40, 150, 230], [200]]) {
    await addPost(author, {
      text: hues.length === 1 ? LONG_TEXT : "a".repeat(60),
      mediaIds: await uploadPhotos(page, author, hues, {
        width: 900,
        height: 1600,
      }),
    });
  }
  await alterFeed(page, 3, (post, index) => ({
    ...(index === 0 && {
      place: "Pedro Aguirre Cerda",
      replyCount: 1200,
      reactionCounts: { like: 1000, alert: 25_000, thanks: 999 },
    }),
    ...(index === 1 && {
      assistantState: "limit_reached",
      mentionLimitResetsAt: "2026-07-15T00:00:00-04:00",
    }),
    ...(index === 2 && { assistantState: "pending" }),
  }));
  await page.route(`${API_URL}/posts/*`, () => {});
  await openCommunity(page, { position: POSITIONS.nunoa });
  await captureScreen(page, "community-extreme-content", {
    isFullHeight: true,
    // A card shortens a long name; the profile shows it whole.
    allowedDefects: /truncated text: "María/,
  });
});

test("compose", async ({ page }) => {
  const member = await addMember("Inés Soto");
  const post = await addPost(member, {
    text: "Feria libre en la plaza hasta las dos.",
  });
  await openCommunity(page, { member, position: POSITIONS.nunoa });
  await expect(page.getByTestId("toast")).toHaveCount(0);
  await page.getByTestId("compose-fab").click();
  await captureScreen(page, "compose-empty", { isFullHeight: true });

  await page.evaluate(() => window.deniedPermissions.push("camera"));
  await page.getByTestId("photo-camera").click();
  await page.getByTestId("photo-permission-denied").scrollIntoViewIfNeeded();
  await captureScreen(page, "compose-permission-denied");
  await page.evaluate(() => window.deniedPermissions.pop());
  await page.getByTestId("photo-camera").click();
  await captureScreen(page, "compose-camera", {
    // The focus traps of react-native-web's Modal.
    allowedDefects: /"null"/,
  });
  await page.getByTestId("camera-shutter").click();
  await expect(page.getByTestId("compose-photo")).toHaveCount(1);
  await pickPhotos(page, [30]);
  await expect(page.getByTestId("compose-photo")).toHaveCount(2);
  await page.getByTestId("compose-location").click();
  await page
    .getByTestId("compose-text")
    .fill("@altiro amaneció despejado, ¿llueve mañana?");
  await expect(page.getByTestId("compose-photo-uploading")).toHaveCount(0);
  await captureScreen(page, "compose", { isFullHeight: true });

  await page.getByTestId("compose-text").fill(`${LONG_TEXT}¡Ojo!`);
  await disconnectApi(page);
  await pickPhotos(page, [120, 280]);
  await expect(page.getByTestId("compose-photo-retry")).toHaveCount(2);
  await captureScreen(page, "compose-offline", { isFullHeight: true });

  await page.getByTestId("compose-screen").getByTestId("header-back").click();
  await expect(page.getByTestId("toast")).toHaveCount(0);
  await captureScreen(page, "community-offline");
  await getPostCard(page, post.text).getByTestId("post-open").click();
  await captureScreen(page, "post-detail-offline");
  await page.getByTestId("post-delete").click();
  await captureScreen(page, "post-delete");
});
