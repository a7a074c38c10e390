import { act } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { showToast } from "~/stores/toast";
import { renderWithProviders } from "~/testing/render";

import Toast from "./Toast";

test("the screen reader announces a toast", () => {
  renderWithProviders(<Toast />);

  act(() => showToast("No hay conexión"));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "No hay conexión",
  );
});
