import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import WebView from "~/adapters/native/WebView";
import { renderWithProviders } from "~/testing/render";

import Article from ".";

jest.mock("react-native-webview", () => ({ WebView: "NativeWebView" }));

const ARTICLE = {
  title: "Reabren el paso",
  url: "https://www.cooperativa.cl/paso",
};

function getWebView() {
  return screen.UNSAFE_getByType("NativeWebView");
}

beforeEach(() => {
  Object.assign(getAdapters(), { WebView });
  renderWithProviders(<Article />, { params: ARTICLE });
});

test("shows progress while the page loads", () => {
  fireEvent(getWebView(), "loadProgress", { nativeEvent: { progress: 0.5 } });

  expect(screen.getByTestId("article-progress")).toBeOnTheScreen();
});

test("hides the progress when the page has loaded", () => {
  fireEvent(getWebView(), "loadEnd");

  expect(screen.queryByTestId("article-progress")).not.toBeOnTheScreen();
});

test.each(["error", "httpError"])("explains a failure after %s", (event) => {
  fireEvent(getWebView(), event);

  expect(screen.getByText("No pudimos abrir la noticia")).toBeOnTheScreen();
});

test("loads the article again on retry", async () => {
  fireEvent(getWebView(), "error");

  await userEvent.press(screen.getByText("Reintentar"));

  expect(getWebView().props.source).toEqual({ uri: ARTICLE.url });
});

test("names the site that a link led to", () => {
  const page = { url: "https://www.other.test/page", canGoBack: true };

  fireEvent(getWebView(), "navigationStateChange", page);

  expect(screen.getByText("other.test")).toBeOnTheScreen();
});

test.each([
  ["https://www.cooperativa.cl/otra", true],
  ["http://www.cooperativa.cl/otra", false],
  ["market://details?id=advert", false],
])("loading %s is allowed: %s", (url, expected) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test("shares the headline with its link", async () => {
  await userEvent.press(screen.getByLabelText("Compartir"));

  expect(getAdapters().system.shareText).toHaveBeenCalledWith(
    "Reabren el paso\nhttps://www.cooperativa.cl/paso",
  );
});

test("opens the article in the browser", async () => {
  await userEvent.press(screen.getByLabelText("Abrir en el navegador"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith(ARTICLE.url);
});
