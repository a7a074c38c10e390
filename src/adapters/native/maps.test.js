import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "~/theme";
import { darkMapColors } from "~/theme/mapColors";

import maps from "./maps";

const mockAnimateToRegion = jest.fn();

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
      }));
      return <View testID="map" {...props} />;
    },
    Marker: View,
    PROVIDER_GOOGLE: "google",
  };
});

const SANTIAGO = { latitude: -33.4, longitude: -70.6 };
const COQUIMBO = { latitude: -29.9, longitude: -71.3 };

function buildMap(region, theme = lightTheme) {
  return (
    <PaperProvider theme={theme}>
      <maps.MapView region={region} />
    </PaperProvider>
  );
}

function renderMarker() {
  render(<maps.Marker testID="pin" position={{ lat: -33.4, lng: -70.6 }} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
});

afterEach(() => jest.useRealTimers());

test("uses Google Maps", () => {
  render(buildMap(SANTIAGO));

  expect(screen.getByTestId("map")).toHaveProp("provider", "google");
});

test("does not animate to the initial region", () => {
  render(buildMap(SANTIAGO));

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("moves to a region that changed while the map was loading", () => {
  render(buildMap(SANTIAGO));
  screen.rerender(buildMap(COQUIMBO));

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(mockAnimateToRegion.mock.calls).toEqual([[COQUIMBO]]);
});

test("colours the water for the dark theme", () => {
  render(buildMap(SANTIAGO, darkTheme));

  expect(screen.getByTestId("map").props.customMapStyle).toContainEqual({
    featureType: "water",
    elementType: "geometry",
    stylers: [{ color: darkMapColors.water }],
  });
});

test("places a marker at its position", () => {
  renderMarker();

  expect(screen.getByTestId("pin")).toHaveProp("coordinate", SANTIAGO);
});

test("stops redrawing a marker once it has rendered", () => {
  renderMarker();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId("pin")).toHaveProp("tracksViewChanges", false);
});
