const { randomUUID } = require("node:crypto");

const { launchApp } = require("../support/app");
const { createPost, openCommunity } = require("../support/community");
const { expect, test } = require("../support/fixtures");
const { createMember } = require("../support/members");
const { API_URL } = require("../support/stack");

const { captureScreen } = require("./capture");
const { captureFirstLoad } = require("./firstLoad");

const HOURLY_POST_LIMIT = 10;

test("feed without posts", async ({ page }) => {
  await openCommunity(page, { city: "Arica" });
  await expect(page.getByTestId("feed-empty")).toBeVisible();
  await captureScreen(page, "community-empty");

  await page.getByTestId("feed-following").click();
  await captureScreen(page, "community-following-guest");
});

test("first load of the feed, a post and a profile", async ({ page }) => {
  const id = randomUUID();
  await launchApp(page);

  await captureFirstLoad(page, "community", "/community", "/posts?*");
  await captureFirstLoad(page, "post-detail", `/posts/${id}`, `/posts/${id}`);
  await captureFirstLoad(page, "profile", `/users/${id}`, `/users/${id}`);

  await page.reload();
  await expect(page.getByTestId("profile-gone")).toBeVisible();
  await captureScreen(page, "profile-gone");
});

test("a guest reads a post", async ({ page }) => {
  const author = await createMember();
  const post = await createPost(author);
  await launchApp(page, { path: `/posts/${post.id}` });
  await expect(page.getByTestId("reply-sign-in")).toBeVisible();
  await captureScreen(page, "post-detail-guest");

  await author.callApi("DELETE", "/me");
});

test("a new member", async ({ page }) => {
  const member = await createMember({
    displayName: "María de los Ángeles Errázuriz",
  });
  await openCommunity(page, { member, city: "Arica" });
  await page.reload();
  await page.getByTestId("feed-following").click();
  await expect(page.getByTestId("feed-empty")).toBeVisible();
  await captureScreen(page, "community-following-empty");

  for (let count = 0; count < HOURLY_POST_LIMIT; count += 1) {
    const { id } = await createPost(member);
    await member.callApi("DELETE", `/posts/${id}`);
  }
  await page.getByTestId("compose-fab").click();
  await page.getByTestId("compose-text").fill("Volvió la luz en el centro.");
  await page.getByTestId("compose-submit").click();
  await expect(page.getByTestId("toast")).toBeVisible();
  await captureScreen(page, "compose-limit");

  await page.route(`${API_URL}/users/*`, async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...profile, followerCount: 12_480, followingCount: 999 },
    });
  });
  await page.goto(`/users/${member.id}`);
  await expect(page.getByTestId("profile-empty")).toBeVisible();
  await captureScreen(page, "profile-own-empty", { isFullHeight: true });
});
