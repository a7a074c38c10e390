import { screen, userEvent } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildStory } from "~/testing/factories/news";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { stubApiResponse } from "~/testing/server";

import News from ".";

function renderNews(stories, source) {
  stubApiResponse("/news", buildSourceResponse(stories, source));
  renderWithProviders(<News title="Actualidad" />, { routeNames: ["Article"] });
}

test("shows a headline's outlet and age", async () => {
  renderNews([buildStory()]);

  expect(
    await screen.findByText("Cooperativa · hace 25 min"),
  ).toBeOnTheScreen();
});

test("shows one headline per outlet of a grouped story", async () => {
  const related = ["Cooperativa", "La Tercera", "La Tercera"].map(
    (source, index) => buildStory({ id: `related-${index}`, source }),
  );

  renderNews([buildStory({ outletCount: 2, related })]);

  expect(await screen.findAllByTestId("headline")).toHaveLength(2);
});

test("opens a headline in the in-app browser", async () => {
  const { title, url } = buildStory();
  renderNews([buildStory()]);

  await userEvent.press(await screen.findByText(title));

  expect(getCurrentRoute()).toMatchObject({
    name: "Article",
    params: { title, url },
  });
});

test("names an outlet that is failing", async () => {
  const providers = [
    { name: "Cooperativa", isAvailable: true },
    { name: "BioBioChile", isAvailable: false },
  ];

  renderNews([buildStory()], { providers });

  expect(
    await screen.findByText(/Fuente no disponible: BioBioChile\./),
  ).toBeOnTheScreen();
});

test("explains an empty list", async () => {
  renderNews([]);

  expect(await screen.findByText("Sin titulares por ahora")).toBeOnTheScreen();
});
