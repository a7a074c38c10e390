import { render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import RecyclingList from "./RecyclingList";

function buildList(names) {
  return (
    <RecyclingList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

test("ignores the pending layout event of a removed row", () => {
  render(buildList(["Arica", "Iquique"]));
  const cells = screen.UNSAFE_getAllByType(View);
  const { onLayout } = cells.findLast((cell) => cell.props.onLayout).props;

  screen.rerender(buildList(["Arica"]));

  const event = { nativeEvent: { layout: { width: 390, height: 72 } } };
  expect(() => onLayout(event)).not.toThrow();
});
