const { launchApp } = require("./support/app");
const { expect, test } = require("./support/fixtures");
const {
  buildEmail,
  createMember,
  enterCredentials,
  signIn,
} = require("./support/members");

async function openAccount(page) {
  await page.getByTestId("header-account").filter({ visible: true }).click();
}

test("a first sign-in asks for a name and the rules", async ({ page }) => {
  await launchApp(page, { path: "/account" });
  await page.getByTestId("account-sign-in").click();
  await enterCredentials(page, buildEmail());

  await page.getByTestId("display-name").fill("Ignacia Ñ.");
  await page.getByTestId("sign-in-accept-rules").click();
  await page.getByTestId("sign-in-finish").click();

  await expect(page.getByTestId("account-member")).toContainText("Ignacia Ñ.");
});

test("a member stays signed in after a restart", async ({ page }) => {
  const member = await createMember();
  await launchApp(page);
  await signIn(page, member);

  await page.reload();
  await openAccount(page);

  await expect(page.getByTestId("account-member")).toContainText(member.email);
});
