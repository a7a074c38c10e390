import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCurrentUser } from "~/stores/session";
import { useToastStore } from "~/stores/toast";
import { buildUser, signInAs } from "~/testing/factories/accounts";
import { installFakePhotos } from "~/testing/photos";
import { renderOverHome, waitForHome } from "~/testing/renderOverHome";
import { getApiRequests, stubApiResponse } from "~/testing/server";

import EditProfile from ".";

function renderScene(user) {
  signInAs(user);
  installFakePhotos();
  stubApiResponse("/me", ({ body }) => buildUser(body), { method: "PATCH" });
  renderOverHome(<EditProfile />);
}

async function pickPhoto() {
  fireEvent.press(screen.getByTestId("photo-library"));
  await screen.findByTestId("edit-profile-remove-photo");
}

async function saveProfile() {
  fireEvent.press(screen.getByTestId("edit-profile-save"));
  await waitForHome();
  return getApiRequests("/me")[0].body;
}

test("a name of 30 code points is saved", async () => {
  const name = `A${"🙂".repeat(29)}`;
  renderScene();

  fireEvent.changeText(screen.getByTestId("display-name"), name);
  await saveProfile();

  expect(getCurrentUser().displayName).toBe(name);
});

test("a name of 31 characters is refused beside the field", async () => {
  renderScene();

  fireEvent.changeText(screen.getByTestId("display-name"), "A".repeat(31));
  fireEvent.press(screen.getByTestId("edit-profile-save"));

  expect(await screen.findByText(/entre 2 y 30/)).toBeOnTheScreen();
});

test("a name change leaves the avatar alone", async () => {
  renderScene(buildUser({ avatarUrl: "https://api.test/avatar.jpg" }));

  fireEvent.changeText(screen.getByTestId("display-name"), "Ana");

  expect(await saveProfile()).toEqual({ displayName: "Ana" });
});

test("a picked photo is uploaded as the avatar", async () => {
  stubApiResponse("/media", { id: "photo" }, { method: "POST" });
  renderScene();

  await pickPhoto();

  expect(await saveProfile()).toMatchObject({ avatarMediaId: "photo" });
});

test("the avatar can be removed", async () => {
  renderScene(buildUser({ avatarUrl: "https://api.test/avatar.jpg" }));

  fireEvent.press(screen.getByTestId("edit-profile-remove-photo"));

  expect(await saveProfile()).toMatchObject({ avatarMediaId: null });
});

test("a failed upload says why and keeps the photo", async () => {
  const error = { code: "storage_unavailable" };
  stubApiResponse("/media", error, { method: "POST", status: 503 });
  renderScene();
  await pickPhoto();

  fireEvent.press(screen.getByTestId("edit-profile-save"));

  await waitFor(() =>
    expect(useToastStore.getState().message).toMatch(/guardar la foto/),
  );
  expect(screen.getByTestId("edit-profile-remove-photo")).toBeOnTheScreen();
});
