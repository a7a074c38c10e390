import { fireEvent, render, screen } from "@testing-library/react-native";

import WebView from "./WebView";

jest.mock("react-native-webview", () => ({ WebView: "NativeWebView" }));

function renderWebView(props) {
  render(<WebView url="https://news.test/story" {...props} />);
  return screen.root;
}

test.each([
  ["https://news.test/other", true],
  ["about:blank", true],
  ["http://news.test/other", false],
  ["market://details?id=advert", false],
  ["altiro://account", false],
])("the decision to load %s is %s", (url, expected) => {
  const { props } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test("reports the loading progress", () => {
  const onProgress = jest.fn();

  fireEvent(renderWebView({ onProgress }), "loadProgress", {
    nativeEvent: { progress: 0.4 },
  });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test.each([
  "onError",
  "onHttpError",
  "onRenderProcessGone",
  "onContentProcessDidTerminate",
])("reports %s as a failure", (eventName) => {
  const onError = jest.fn();

  renderWebView({ onError }).props[eventName]();

  expect(onError).toHaveBeenCalled();
});
