const { disconnectApi, launchApp } = require("../support/app");
const {
  createPost,
  pickPhotos,
  uploadPhotos,
} = require("../support/community");
const { expect, test } = require("../support/fixtures");
const {
  buildEmail,
  createMember,
  readSignInCode,
  signIn,
} = require("../support/members");
const { dismissAllReports, fileReports } = require("../support/reports");

const { captureScreen } = require("./capture");
const { captureFirstLoad } = require("./firstLoad");

async function openAccountAs(page, member) {
  await launchApp(page);
  await signIn(page, member);
  // The restart clears the greeting.
  await page.goto("/account");
}

test("sign-in", async ({ page }) => {
  const email = buildEmail();
  await launchApp(page, { path: "/account" });
  await expect(page.getByTestId("account-sign-in")).toBeVisible();
  await captureScreen(page, "account-guest", { isFullHeight: true });

  await page.getByTestId("account-sign-in").click();
  await captureScreen(page, "sign-in-email");

  await page.getByTestId("sign-in-email").fill("camila@");
  await page.getByTestId("sign-in-send-code").click();
  await captureScreen(page, "sign-in-email-invalid");

  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send-code").click();
  await page.getByTestId("sign-in-code").fill("482");
  await captureScreen(page, "sign-in-code");

  const code = await readSignInCode(email);
  await page
    .getByTestId("sign-in-code")
    .fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByTestId("sign-in-code-error")).toBeVisible();
  await captureScreen(page, "sign-in-code-incorrect");

  await page.getByTestId("sign-in-code").fill(code);
  await page.getByTestId("display-name").fill("Camila R.");
  await page.getByTestId("sign-in-accept-rules").click();
  await captureScreen(page, "sign-in-profile", { isFullHeight: true });
});

test("member", async ({ page }) => {
  await openAccountAs(
    page,
    await createMember({
      displayName: "María de los Ángeles Errázuriz",
      role: "moderator",
    }),
  );
  await expect(page.getByTestId("account-member")).toBeVisible();
  await captureScreen(page, "account-member", { isFullHeight: true });

  await page.getByTestId("account-delete").click();
  await captureScreen(page, "account-delete");

  await page.getByTestId("dialog-cancel").click();
  await page.getByTestId("account-edit-profile").click();
  await captureScreen(page, "edit-profile");

  await pickPhotos(page, [200]);
  await page.getByTestId("display-name").fill("Senapred");
  await expect(page.getByTestId("edit-profile-remove-photo")).toBeVisible();
  const response = page.waitForResponse(
    (candidate) => candidate.status() === 400,
  );
  await page.getByTestId("edit-profile-save").click();
  await response;
  await captureScreen(page, "edit-profile-refused");
});

test("blocked people", async ({ page }) => {
  await launchApp(page, { path: "/account/blocked" });
  await captureScreen(page, "blocked-guest");

  const member = await createMember();
  await page.goto("/");
  await signIn(page, member);
  await page.goto("/moderation");
  await expect(page.getByTestId("moderation-forbidden")).toBeVisible();
  await captureScreen(page, "moderation-forbidden");

  await captureFirstLoad(page, "blocked", "/account/blocked", "/blocks");
  await page.reload();
  await expect(page.getByTestId("blocked-empty")).toBeVisible();
  await captureScreen(page, "blocked-empty");

  for (const displayName of ["Tomás V.", "María Ignacia Irarrázaval Soto"]) {
    const { id } = await createMember({ displayName });
    await member.callApi("POST", `/blocks/${id}`);
  }
  await page.reload();
  await expect(page.getByTestId("blocked-row")).toHaveCount(2);
  await captureScreen(page, "blocked");
});

test("moderation", async ({ page }) => {
  const moderator = await createMember({ role: "moderator" });
  await dismissAllReports(moderator);
  await openAccountAs(page, moderator);
  await captureFirstLoad(
    page,
    "moderation",
    "/moderation",
    "/moderation/reports",
  );
  await page.reload();
  await expect(page.getByTestId("moderation-empty")).toBeVisible();
  await captureScreen(page, "moderation-empty");

  const author = await createMember({ displayName: "Ofertas Norte" });
  const advert = await createPost(author, {
    text: "Préstamos al instante, sin papeles. Escríbeme por interno.",
    mediaIds: await uploadPhotos(page, author, [30, 200]),
  });
  await fileReports({ postId: advert.id }, [
    "spam",
    "spam",
    "false_information",
  ]);
  const question = await createPost(moderator, {
    text: "¿Alguien sabe por qué no hay luz en el centro?",
  });
  const reply = await author.callApi("POST", `/posts/${question.id}/replies`, {
    text: "Deja de preguntar tonteras.",
  });
  await fileReports({ postId: question.id, replyId: reply.id }, ["abuse"]);
  await page.reload();
  await expect(page.getByTestId("moderation-report").first()).toBeVisible();
  await captureScreen(page, "moderation", { isFullHeight: true });

  await page.getByTestId("moderation-suspend").first().click();
  await captureScreen(page, "moderation-suspend");

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByTestId("load-failure")).toBeVisible();
  await captureScreen(page, "moderation-offline");
});
