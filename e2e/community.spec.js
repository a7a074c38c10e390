const { POSITIONS } = require("./support/app");
const {
  buildUniqueText,
  createPost,
  getPostCard,
  openCommunity,
  pickPhotos,
  uploadPhotos,
} = require("./support/community");
const { expect, test } = require("./support/fixtures");
const { completeSignIn, createMember } = require("./support/members");
const { API_URL, callControl } = require("./support/stack");

/** Resolves once the server has received the page's `event`, with `text` in its payload. */
function waitForSubscription(page, event, text = "") {
  return new Promise((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => {
        if (payload.includes(event) && payload.includes(text)) {
          resolve();
        }
      }),
    );
  });
}

async function writeDraft(page, text) {
  await page.getByTestId("compose-fab").click();
  await page.getByTestId("compose-text").fill(text);
}

test("acceptance check 2: a guest who taps the FAB is sent to Sign in", async ({
  page,
}) => {
  await openCommunity(page);

  await page.getByTestId("compose-fab").click();

  await expect(page.getByTestId("sign-in-screen")).toBeVisible();
});

test("acceptance check 3: a post with 2 photos and a location tops Nearby", async ({
  page,
}) => {
  await createPost(await createMember());
  const text = buildUniqueText("Árbol caído en la costanera");
  await openCommunity(page, {
    member: await createMember(),
    position: POSITIONS.puntaArenas,
  });

  await writeDraft(page, text);
  await pickPhotos(page, [140, 210]);
  await expect(page.getByTestId("compose-photo")).toHaveCount(2);
  await page.getByTestId("compose-location").click();
  await expect(page.getByTestId("compose-location")).toBeChecked();
  await page.getByTestId("compose-submit").click();

  await expect(page.getByTestId("compose-screen")).toHaveCount(0);
  const card = page.getByTestId("post-card").first();
  await expect(card).toContainText(text);
  await expect(card).toContainText("Punta Arenas");
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() =>
      card
        .locator("img")
        .evaluateAll((images) => images.map((image) => image.naturalWidth > 0)),
    )
    .toEqual([true, true]);
});

test("acceptance check 4: a post that is 24 h 1 min old is absent after a refresh", async ({
  page,
}) => {
  const author = await createMember();
  const oldPost = await createPost(author);
  await openCommunity(page);
  await expect(getPostCard(page, oldPost.text)).toBeVisible();
  await callControl("POST", `posts/${oldPost.id}/age`, { minutes: 1441 });
  const newPost = await createPost(author);

  // A browser cannot pull to refresh; the pill runs the same refetch.
  await page.getByTestId("feed-new-posts").click();

  await expect(getPostCard(page, newPost.text)).toBeVisible();
  await expect(getPostCard(page, oldPost.text)).toHaveCount(0);
});

test("acceptance check 9: a changed reaction moves one count from like to thanks", async ({
  page,
  browser,
}) => {
  const [author, reader] = [await createMember(), await createMember()];
  const post = await createPost(author);
  for (const member of [reader, await createMember(), await createMember()]) {
    await member.callApi("PUT", `/posts/${post.id}/reaction`, { kind: "like" });
  }
  await openCommunity(page, { member: author });
  const authorCard = getPostCard(page, post.text);
  await expect(authorCard.getByTestId("reaction-like")).toHaveAccessibleName(
    "Me gusta, 3",
  );
  const readerPage = await browser.newPage();
  await openCommunity(readerPage, { member: reader });
  const readerCard = getPostCard(readerPage, post.text);

  await readerCard.getByTestId("reaction-thanks").click();

  for (const card of [readerCard, authorCard]) {
    await expect(card.getByTestId("reaction-like")).toHaveAccessibleName(
      "Me gusta, 2",
    );
    await expect(card.getByTestId("reaction-thanks")).toHaveAccessibleName(
      "Gracias, 1",
    );
  }
  await readerPage.close();
});

test("a second browser sees a post arrive, and leave when it is deleted", async ({
  page,
  browser,
}) => {
  const text = buildUniqueText("Se cortó el agua");
  const guestPage = await browser.newPage();
  const subscription = waitForSubscription(guestPage, "area:subscribe");
  await openCommunity(guestPage);
  await subscription;
  await openCommunity(page, { member: await createMember() });

  await writeDraft(page, text);
  await page.getByTestId("compose-submit").click();
  await guestPage.getByTestId("feed-new-posts").click();
  await expect(getPostCard(guestPage, text)).toBeInViewport({ ratio: 1 });

  await getPostCard(page, text).getByTestId("post-open").click();
  await page.getByTestId("post-delete").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(getPostCard(guestPage, text)).toHaveCount(0);
  await expect(page.getByTestId("post-screen")).toHaveCount(0);
  await guestPage.close();
});

test("a 401 leads to Sign in and back to the draft", async ({ page }) => {
  const member = await createMember();
  const text = buildUniqueText("Borrador que no se pierde");
  await openCommunity(page, { member });
  await writeDraft(page, text);
  await page.route(
    `${API_URL}/posts`,
    (route) =>
      route.continue({
        headers: {
          ...route.request().headers(),
          authorization: "Bearer expired",
        },
      }),
    { times: 1 },
  );

  await page.getByTestId("compose-submit").click();
  await completeSignIn(page, member);

  await expect(page.getByTestId("compose-text")).toHaveValue(text);
  await page.getByTestId("compose-submit").click();
  await expect(getPostCard(page, text)).toBeVisible();
});

test("a draft with a photo survives a restart", async ({ page }) => {
  const text = buildUniqueText("Escrito antes de reiniciar");
  await openCommunity(page, { member: await createMember() });
  await writeDraft(page, text);
  await page.getByTestId("photo-camera").click();
  await page.getByTestId("camera-shutter").click();
  await expect(page.getByTestId("compose-photo")).toBeVisible();

  await page.goto("/community");
  await page.getByTestId("compose-fab").click();
  await page.getByTestId("compose-submit").click();

  await expect(getPostCard(page, text).getByTestId("post-photo")).toBeVisible();
});

test("a retry after a lost response posts once", async ({ page }) => {
  const member = await createMember();
  await openCommunity(page, { member });
  await writeDraft(page, buildUniqueText("Una sola vez"));
  await page.route(
    `${API_URL}/posts`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByTestId("compose-submit").click();
  await expect(page.getByTestId("compose-offline")).toBeVisible();

  await page.getByTestId("compose-submit").click();

  await expect(page.getByTestId("compose-screen")).toHaveCount(0);
  const { results } = await member.callApi("GET", `/posts?author=${member.id}`);
  expect(results).toHaveLength(1);
});

test("replies are sent, and arrive live", async ({ page }) => {
  const author = await createMember();
  const post = await createPost(author);
  await openCommunity(page, { member: await createMember() });
  await getPostCard(page, post.text).getByTestId("post-replies").click();

  await page.getByTestId("reply-text").fill("¿Sigue cortado?");
  await page.getByTestId("reply-send").click();
  await expect(page.getByTestId("reply-text")).toHaveValue("");
  await author.callApi("POST", `/posts/${post.id}/replies`, {
    text: "Ya volvió",
  });

  await expect(page.getByTestId("reply-row")).toHaveText([
    /¿Sigue cortado\?/,
    /Ya volvió/,
  ]);
});

test("following shows an author's posts, and blocking hides them until unblocked", async ({
  page,
}) => {
  const post = await createPost(await createMember());
  const card = getPostCard(page, post.text);
  const profile = page.getByTestId("profile-screen");
  await openCommunity(page, { member: await createMember() });

  await card.getByTestId("post-author").click();
  await page.getByTestId("profile-follow").click();
  await expect(page.getByTestId("profile-followers")).toHaveText("1seguidor");
  await profile.getByTestId("header-back").click();
  await page.getByTestId("feed-following").click();
  await card.getByTestId("post-author").click();

  await page.getByTestId("profile-block").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(profile.getByTestId("post-card")).toHaveCount(0);
  await page.getByTestId("profile-unblock").click();
  await expect(profile.getByTestId("post-card")).toBeVisible();
});

test("the third report hides a post", async ({ page }) => {
  const post = await createPost(await createMember());
  for (const reporter of [await createMember(), await createMember()]) {
    await reporter.callApi("POST", "/reports", {
      postId: post.id,
      reason: "spam",
    });
  }
  await openCommunity(page, { member: await createMember() });

  await getPostCard(page, post.text).getByTestId("post-menu").click();
  await page.getByTestId("menu-report").click();
  await page.getByTestId("report-reason-false_information").click();
  await page.getByTestId("report-submit").click();

  await expect(getPostCard(page, post.text)).toHaveCount(0);
});

test("the viewer swipes to the next photo and zooms on a double tap", async ({
  page,
}) => {
  const author = await createMember();
  const mediaIds = await uploadPhotos(page, author, [20, 200]);
  const post = await createPost(author, { mediaIds });
  await openCommunity(page);
  await getPostCard(page, post.text).getByTestId("post-photo").first().click();
  const secondPhoto = page.getByTestId("viewer-photo").last();
  await expect(secondPhoto).toBeAttached();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByRole("heading", { name: "Foto 2 de 2" }),
  ).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect
    .poll(async () => (await secondPhoto.boundingBox()).width)
    .toBeCloseTo(390 * 2.5, 0);
});
