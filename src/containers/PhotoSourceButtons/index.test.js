import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { useToastStore } from "~/stores/toast";
import { installFakePhotos } from "~/testing/photos";
import { renderWithProviders } from "~/testing/render";

import PhotoSourceButtons from ".";

function renderButtons(limit = 4) {
  const onPick = jest.fn();
  renderWithProviders(<PhotoSourceButtons limit={limit} onPick={onPick} />);
  return onPick;
}

test("delivers a downscaled photo from the camera", async () => {
  installFakePhotos();
  const onPick = renderButtons();

  await userEvent.press(screen.getByTestId("photo-camera"));
  await userEvent.press(await screen.findByTestId("camera-shutter"));

  await waitFor(() =>
    expect(onPick).toHaveBeenCalledWith([
      { uri: "file:///camera.jpg?edge=1600" },
    ]),
  );
});

test("drops the photos over the limit and says so", async () => {
  installFakePhotos({ libraryUris: ["a", "b"] });
  const onPick = renderButtons(1);

  await userEvent.press(screen.getByTestId("photo-library"));

  expect(onPick).toHaveBeenCalledWith([{ uri: "a?edge=1600" }]);
  expect(useToastStore.getState().message).toMatch(/Solo cabía 1 foto/);
});

test("keeps the readable photos when one cannot be decoded", async () => {
  const photos = installFakePhotos({ libraryUris: ["corrupt", "b"] });
  photos.downscaleImage.mockRejectedValueOnce(new Error("Decoding failed"));
  const onPick = renderButtons();

  await userEvent.press(screen.getByTestId("photo-library"));

  expect(onPick).toHaveBeenCalledWith([{ uri: "b?edge=1600" }]);
  expect(useToastStore.getState().message).toMatch(/No pudimos leer/);
});

test.each(["photo-camera", "photo-library"])(
  "%s links to the settings when permission is denied",
  async (testID) => {
    installFakePhotos({ isGranted: false });
    renderButtons();

    await userEvent.press(screen.getByTestId(testID));
    await userEvent.press(await screen.findByText("Abrir ajustes"));

    expect(getAdapters().system.openSettings).toHaveBeenCalled();
  },
);
