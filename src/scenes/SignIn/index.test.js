import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCurrentUser, setPendingAction } from "~/stores/session";
import { buildUser } from "~/testing/factories/accounts";
import { renderOverHome, waitForHome } from "~/testing/renderOverHome";
import {
  getApiRequests,
  stubApiResponse,
  stubNetworkFailure,
} from "~/testing/server";

import SignIn from ".";

function stubPost(path, body, status) {
  stubApiResponse(path, body, { method: "POST", status });
}

function submitEmail(email = "camila@example.com") {
  renderOverHome(<SignIn />);
  fireEvent.changeText(screen.getByTestId("sign-in-email"), email);
  fireEvent.press(screen.getByTestId("sign-in-send-code"));
}

async function submitCode(code = "123456") {
  submitEmail();
  fireEvent.changeText(await screen.findByTestId("sign-in-code"), code);
}

async function enterFirstName(name) {
  const user = buildUser({ displayName: "", hasAcceptedRules: false });
  stubPost("/auth/verify", { token: "token", user });
  await submitCode();
  fireEvent.changeText(await screen.findByTestId("display-name"), name);
}

beforeEach(() => {
  stubPost("/auth/code", null, 204);
  stubPost("/auth/verify", { token: "token", user: buildUser() });
});

afterEach(() => jest.useRealTimers());

test("sends the email without spaces or capitals", async () => {
  submitEmail(" Camila@Example.com ");

  await screen.findByTestId("sign-in-code");

  const [{ body }] = getApiRequests("/auth/code");
  expect(body).toEqual({ email: "camila@example.com" });
});

test("explains a malformed email without a request", async () => {
  submitEmail("camila@");

  expect(await screen.findByText(/Escribe un correo como/)).toBeOnTheScreen();
  expect(getApiRequests("/auth/code")).toEqual([]);
});

test("allows a retry after the email could not be sent", async () => {
  stubPost("/auth/code", { code: "email_unavailable" }, 503);
  submitEmail();
  await screen.findByText(/No pudimos enviar el correo/);
  stubPost("/auth/code", null, 204);

  fireEvent.press(screen.getByTestId("sign-in-send-code"));

  expect(await screen.findByTestId("sign-in-code")).toBeOnTheScreen();
});

test("submits a pasted code by itself", async () => {
  await submitCode("123 456 es tu código de Altiro");

  await waitForHome();

  expect(getApiRequests("/auth/verify")[0].body.code).toBe("123456");
});

test("resumes the guest's action after signing in", async () => {
  const action = jest.fn();
  setPendingAction(action);

  await submitCode();

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test("clears a wrong code and says why", async () => {
  stubPost("/auth/verify", { code: "code_incorrect" }, 400);

  await submitCode();

  expect(await screen.findByText(/Ese no es el código/)).toBeOnTheScreen();
  expect(screen.getByTestId("sign-in-code")).toHaveDisplayValue("");
});

test("keeps the code for a retry after a network failure", async () => {
  stubNetworkFailure("/auth/verify", { method: "POST" });
  await submitCode();
  const retryButton = await screen.findByRole("button", { name: "Reintentar" });
  stubPost("/auth/verify", { token: "token", user: buildUser() });

  fireEvent.press(retryButton);

  await waitForHome();
  expect(getCurrentUser()).not.toBeNull();
});

test("offers another code only after the cooldown", async () => {
  jest.useFakeTimers();
  await submitCode("");
  expect(screen.getByTestId("sign-in-resend")).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByTestId("sign-in-resend")).toBeEnabled();
});

test("a new user stays a guest until they accept the rules", async () => {
  await enterFirstName("Camila");

  fireEvent.press(screen.getByTestId("sign-in-finish"));

  expect(await screen.findByText(/Acepta las reglas/)).toBeOnTheScreen();
  expect(getCurrentUser()).toBeNull();
});

test("shows a reserved name beside the field", async () => {
  const error = { code: "invalid", fields: { displayName: ["reserved"] } };
  stubApiResponse("/me", error, { method: "PATCH", status: 400 });
  await enterFirstName("Senapred");

  fireEvent.press(screen.getByTestId("sign-in-accept-rules"));
  fireEvent.press(screen.getByTestId("sign-in-finish"));

  expect(await screen.findByText(/Ese nombre se confunde/)).toBeOnTheScreen();
});
