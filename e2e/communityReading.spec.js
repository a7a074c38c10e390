const { disconnectApi } = require("./support/app");
const {
  buildUniqueText,
  createPost,
  getPostCard,
  openCommunity,
  uploadPhotos,
} = require("./support/community");
const { expect, test } = require("./support/fixtures");
const { createMember } = require("./support/members");

test("the feed pages, and keeps its position until the pill is pressed", async ({
  page,
}) => {
  const authors = [
    await createMember(),
    await createMember(),
    await createMember(),
  ];
  const posts = [];
  for (let index = 0; index < 24; index += 1) {
    posts.push(await createPost(authors[index % authors.length]));
  }
  await openCommunity(page);
  await getPostCard(page, posts.at(-1).text).hover();
  const oldestCard = getPostCard(page, posts[0].text);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(oldestCard).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const newPost = await createPost(authors[0]);

  await expect(page.getByTestId("feed-new-posts")).toBeVisible();
  await expect(oldestCard).toBeInViewport();
  await page.getByTestId("feed-new-posts").click();
  await expect(getPostCard(page, newPost.text)).toBeInViewport({ ratio: 1 });
});

test("the cached feed shows after a restart without a connection", async ({
  page,
}) => {
  const post = await createPost(await createMember());
  await openCommunity(page);
  await page.waitForFunction(
    (id) => localStorage.getItem("altiro.queryCache")?.includes(id),
    post.id,
  );
  await disconnectApi(page);

  await page.reload();

  await expect(getPostCard(page, post.text)).toBeVisible();
});

test("a sent reply scrolls into view in a long thread", async ({ page }) => {
  const author = await createMember();
  const post = await createPost(author);
  for (let index = 0; index < 20; index += 1) {
    await author.callApi("POST", `/posts/${post.id}/replies`, {
      text: `Aviso ${index}`,
    });
  }
  await openCommunity(page, { member: author });
  await getPostCard(page, post.text).getByTestId("post-replies").click();
  await expect(page.getByText("Aviso 0")).toBeVisible();

  await page.getByTestId("reply-text").fill("Ya se solucionó");
  await page.getByTestId("reply-send").click();

  await expect(
    page.getByTestId("reply-row").filter({ hasText: "Ya se solucionó" }),
  ).toBeInViewport({ ratio: 0.9 });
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

test("the feed empties while its posts are removed in a burst", async ({
  page,
}) => {
  const author = await createMember();
  const text = buildUniqueText("Corte de agua");
  const posts = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      createPost(author, { text: `${text} ${"sigue ".repeat(index * 6)}` }),
    ),
  );
  await openCommunity(page);
  await expect(getPostCard(page, text).first()).toBeVisible();

  for (const { id } of posts) {
    await author.callApi("DELETE", `/posts/${id}`);
  }

  await expect(getPostCard(page, text)).toHaveCount(0);
});
