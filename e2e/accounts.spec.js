const { pickCity } = require("./support/app");
const {
  createPost,
  getPostCard,
  openCommunity,
  pickPhotos,
} = require("./support/community");
const { expect, test } = require("./support/fixtures");
const {
  buildApiCaller,
  buildEmail,
  completeSignIn,
  createMember,
  enterCredentials,
  openAccount,
  signIn,
} = require("./support/members");

function goBack(page, screenTestId) {
  return page.getByTestId(screenTestId).getByTestId("header-back").click();
}

test("onboarding leads through a first sign-in to Home", async ({ page }) => {
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-pick-city").click();
  await pickCity(page, "Iquique");
  await page.getByTestId("onboarding-sign-in").click();

  await enterCredentials(page, buildEmail());
  await page.getByTestId("display-name").fill("Ignacia Ñ.");
  await page.getByTestId("sign-in-accept-rules").click();
  await page.getByTestId("sign-in-finish").click();

  await expect(page.getByTestId("home-screen")).toBeVisible();
  await openAccount(page);
  await expect(page.getByTestId("account-member")).toContainText("Ignacia Ñ.");
});

test("a member stays signed in after a restart", async ({ page }) => {
  const member = await createMember();
  await openCommunity(page, { member });

  await page.reload();
  await openAccount(page);

  await expect(page.getByTestId("account-member")).toContainText(member.email);
});

test("a member changes their name and avatar", async ({ page }) => {
  await openCommunity(page, { member: await createMember() });
  await openAccount(page);
  await page.getByTestId("account-edit-profile").click();

  await pickPhotos(page, [200]);
  await expect(page.getByTestId("edit-profile-remove-photo")).toBeVisible();
  await page.getByTestId("display-name").fill("Cami");
  await page.getByTestId("edit-profile-save").click();

  await expect(page.getByTestId("edit-profile-screen")).toHaveCount(0);
  const card = page.getByTestId("account-member");
  await expect(card.getByText("Cami", { exact: true })).toBeVisible();
  await expect(card.locator("img")).toHaveJSProperty("naturalWidth", 512);
});

test("leaving an edited profile asks first", async ({ page }) => {
  await openCommunity(page, {
    member: await createMember({ displayName: "Camila R." }),
  });
  await openAccount(page);
  await page.getByTestId("account-edit-profile").click();
  await page.getByTestId("display-name").fill("Otra");

  await goBack(page, "edit-profile-screen");
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("edit-profile-screen")).toHaveCount(0);
  await expect(page.getByTestId("account-member")).toContainText("Camila R.");
});

test("a revoked session leads to Sign in and back to the draft", async ({
  page,
}) => {
  const member = await createMember();
  await openCommunity(page);
  const verification = page.waitForResponse("**/auth/verify");
  await signIn(page, member);
  const { token } = await (await verification).json();
  await page.getByTestId("compose-fab").click();
  await page.getByTestId("compose-text").fill("Corte de agua en el centro");

  await buildApiCaller(token)("POST", "/auth/logout");
  await completeSignIn(page, member);

  await expect(page.getByTestId("compose-text")).toHaveValue(
    "Corte de agua en el centro",
  );
});

test("a guest's reaction is applied once they have signed in", async ({
  page,
}) => {
  const member = await createMember();
  const post = await createPost(await createMember());
  await openCommunity(page);
  const likeButton = getPostCard(page, post.text).getByTestId("reaction-like");

  await likeButton.click();
  await completeSignIn(page, member);

  await expect(likeButton).toHaveAttribute("aria-selected", "true");
});

test("signing out removes the member's reactions from the cached feed", async ({
  page,
}) => {
  const [member, author] = [await createMember(), await createMember()];
  const post = await createPost(author);
  await member.callApi("PUT", `/posts/${post.id}/reaction`, { kind: "like" });
  await openCommunity(page, { member });
  const likeButton = getPostCard(page, post.text).getByTestId("reaction-like");
  await expect(likeButton).toHaveAttribute("aria-selected", "true");

  await openAccount(page);
  await page.getByTestId("account-sign-out").click();
  await page.getByTestId("dialog-confirm").click();
  await goBack(page, "account-screen");

  await expect(likeButton).toHaveAttribute("aria-selected", "false");
});

test("unblocking brings a person's posts back", async ({ page }) => {
  const [member, author] = [await createMember(), await createMember()];
  const post = await createPost(author);
  await member.callApi("POST", `/blocks/${author.id}`);
  await openCommunity(page, { member });
  await openAccount(page);
  await page.getByTestId("account-blocked").click();

  await page.getByTestId("blocked-unblock").click();

  await expect(page.getByTestId("blocked-empty")).toBeVisible();
  await goBack(page, "blocked-screen");
  await goBack(page, "account-screen");
  await expect(page.getByText(post.text)).toBeVisible();
});

test("acceptance check 11: deleting the account signs out and removes the posts", async ({
  page,
}) => {
  const member = await createMember();
  const otherPost = await createPost(await createMember());
  const ownPost = await createPost(member);
  await openCommunity(page, { member });
  await expect(page.getByText(ownPost.text)).toBeVisible();

  await openAccount(page);
  await page.getByTestId("account-delete").click();
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("account-sign-in")).toBeVisible();
  await expect(member.callApi("GET", "/me")).rejects.toThrow("401");
  await goBack(page, "account-screen");
  await expect(page.getByText(otherPost.text)).toBeVisible();
  await expect(page.getByText(ownPost.text)).toHaveCount(0);
});
