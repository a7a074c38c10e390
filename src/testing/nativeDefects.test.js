import { render } from "@testing-library/react-native";
import { Pressable, Text, View } from "react-native";

import { findNativeDefects } from "./nativeDefects";

function findDefectsIn(element) {
  const { toJSON, unmount } = render(element);
  const defects = findNativeDefects(toJSON());
  unmount();
  return defects;
}

test("reports a number outside Text", () => {
  expect(findDefectsIn(<View>{0}</View>)).toEqual([
    '"0" is outside Text, in View',
  ]);
});

test("reports a button inside a pressable card", () => {
  const card = (
    <Pressable role="button" testID="card">
      <Pressable role="button" testID="share" />
    </Pressable>
  );

  expect(findDefectsIn(card)).toEqual([
    "VoiceOver cannot reach View testID=share inside View testID=card",
  ]);
});

test("accepts a link inside Text", () => {
  const sentence = (
    <Text accessible>
      Source: <Text role="link">CSN</Text>
    </Text>
  );

  expect(findDefectsIn(sentence)).toEqual([]);
});
