const { createPost, openCommunity } = require("./support/community");
const { expect, test } = require("./support/fixtures");
const { createMember, openAccount } = require("./support/members");
const { dismissAllReports, fileReports } = require("./support/reports");

async function createReportedPost(reasons) {
  const author = await createMember();
  const post = await createPost(author);
  await fileReports({ postId: post.id }, reasons);
  return { ...post, author };
}

async function decideReport(page, post, action) {
  const card = page
    .getByTestId("moderation-report")
    .filter({ hasText: post.text });
  await card.getByTestId(`moderation-${action}`).click();
  if (action !== "dismiss") {
    await page.getByTestId("dialog-confirm").click();
  }
  await expect(card).toHaveCount(0);
}

test("a moderator clears the queue", async ({ page }) => {
  const moderator = await createMember({ role: "moderator" });
  await dismissAllReports(moderator);
  const harmlessPost = await createReportedPost(["spam", "spam", "other"]);
  const falsePost = await createReportedPost(["false_information"]);
  const abusivePost = await createReportedPost(["abuse"]);
  await openCommunity(page, { member: moderator });
  await openAccount(page);
  await page.getByTestId("account-moderation").click();

  await decideReport(page, harmlessPost, "dismiss");
  await decideReport(page, falsePost, "hide");
  await decideReport(page, abusivePost, "suspend");

  await expect(page.getByTestId("moderation-empty")).toBeVisible();
  await expect(abusivePost.author.callApi("GET", "/me")).rejects.toThrow("401");
  await page
    .getByTestId("moderation-screen")
    .getByTestId("header-back")
    .click();
  await page.getByTestId("account-screen").getByTestId("header-back").click();
  await expect(page.getByText(harmlessPost.text)).toBeVisible();
  await expect(page.getByText(falsePost.text)).toHaveCount(0);
  await expect(page.getByText(abusivePost.text)).toHaveCount(0);
});
