import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import photos from "./photos";

jest.mock("expo-camera", () => ({}));
jest.mock("expo-file-system", () => ({
  File: class {
    exists = false;
  },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function stubImage(size) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: "file:///saved.jpg" }),
    release() {},
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  ["landscape", { width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  ["portrait", { width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  ["small", { width: 800, height: 600 }, []],
])("limits the longer edge of a %s photo", async (_, size, expected) => {
  const context = stubImage(size);

  await photos.downscaleImage("file:///original.heic", 1600);

  expect(context.resize.mock.calls).toEqual(expected);
});

test("needs the library permission on iOS only", async () => {
  const { granted } = await photos.requestLibraryPermission();

  expect(granted).toBe(Platform.OS === "android");
});

test("rejects a photo that the system has removed", async () => {
  await expect(photos.openFile("file:///gone.jpg")).rejects.toThrow(/removed/);
});

test("returns the picked photos in their order", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///b.jpg" }, { uri: "file:///a.jpg" }],
  });

  expect(await photos.pickLibraryImages(4)).toEqual([
    "file:///b.jpg",
    "file:///a.jpg",
  ]);
});

test("returns no photo when the picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickLibraryImages(4)).toEqual([]);
});
