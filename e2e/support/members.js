const { randomUUID } = require("node:crypto");

const { expect } = require("@playwright/test");

const { API_URL, callControl } = require("./stack");

function buildEmail() {
  return `vecino-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code in the latest email to `email`. */
async function readSignInCode(email) {
  const { messages } = await callControl(
    "GET",
    `mail?to=${encodeURIComponent(email)}`,
  );
  return messages[0].subject.match(/\d{6}/)[0];
}

/** Returns `callApi(method, path, body)`, which resolves with the JSON body of a success. */
function buildApiCaller(token) {
  const deviceId = randomUUID();

  return async (method, path, body) => {
    const isJson = !(body instanceof FormData);
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        "X-Device-Id": deviceId,
        ...(isJson && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };
}

/** Registers a member with a unique email through the API. */
async function createMember({ displayName = "Camila R.", role } = {}) {
  const email = buildEmail();
  const callAsGuest = buildApiCaller();
  await callAsGuest("POST", "/auth/code", { email });
  const { token, user } = await callAsGuest("POST", "/auth/verify", {
    email,
    code: await readSignInCode(email),
  });

  const callApi = buildApiCaller(token);
  await callApi("PATCH", "/me", { displayName, hasAcceptedRules: true });
  if (role === "moderator") {
    await callControl("PUT", `moderators/${email}`);
  }
  return { id: user.id, email, displayName, token, callApi };
}

/** Enters `email` and its code in the open SignIn screen. */
async function enterCredentials(page, email) {
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send-code").click();
  await expect(page.getByTestId("sign-in-code")).toBeAttached();
  await page.getByTestId("sign-in-code").fill(await readSignInCode(email));
}

/** Signs `member` in on the open SignIn screen. */
async function completeSignIn(page, member) {
  await enterCredentials(page, member.email);
  await expect(page.getByTestId("sign-in-screen")).toHaveCount(0);
}

/** Opens Account from the current tab. Matching by role skips the tabs that are behind it. */
function openAccount(page) {
  return page
    .getByRole("button")
    .and(page.getByTestId("header-account"))
    .click();
}

/** Signs `member` in from a tab, and returns to that tab. */
async function signIn(page, member) {
  await openAccount(page);
  await page.getByTestId("account-sign-in").click();
  await completeSignIn(page, member);
  await page.getByTestId("account-screen").getByTestId("header-back").click();
  await expect(page.getByTestId("account-screen")).toHaveCount(0);
}

module.exports = {
  buildApiCaller,
  buildEmail,
  completeSignIn,
  createMember,
  enterCredentials,
  openAccount,
  readSignInCode,
  signIn,
};
