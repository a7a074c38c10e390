const { POSITIONS } = require("./support/app");
const {
  buildUniqueText,
  createPost,
  getPostCard,
  openCommunity,
  pickPhotos,
} = require("./support/community");
const { expect, test } = require("./support/fixtures");
const { completeSignIn, createMember } = require("./support/members");
const { API_URL, callControl } = require("./support/stack");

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
  const previousPost = await createPost(await createMember());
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
  const card = getPostCard(page, text);
  await expect(card).toContainText("Punta Arenas");
  await expect(card).toBeInViewport({ ratio: 1 });
  // FlashList recycles rows, so their order in the DOM is not their order on screen.
  const previousBox = await getPostCard(page, previousPost.text).boundingBox();
  expect((await card.boundingBox()).y).toBeLessThan(previousBox.y);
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
  await openCommunity(guestPage);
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
