import { screen } from "@testing-library/react-native";

import { buildSourceResponse } from "~/testing/factories/common";
import { buildStory } from "~/testing/factories/news";
import { renderWithProviders } from "~/testing/render";

import NewsTile from "./NewsTile";

const STORIES = [1, 2, 3, 4].map((number) =>
  buildStory({
    id: String(number),
    title: `Noticia ${number}`,
    url: `https://provider.test/${number}`,
  }),
);

function renderTile(stories, shownStories) {
  renderWithProviders(
    <NewsTile
      response={buildSourceResponse(stories)}
      shownStories={shownStories}
    />,
  );
}

test("skips a story that Home already shows", () => {
  renderTile(STORIES, [STORIES[0]]);

  expect(screen.getByTestId("home-news")).toHaveTextContent(
    /Noticia 2.*Noticia 3.*Noticia 4/,
  );
  expect(screen.queryByText("Noticia 1")).toBeNull();
});

test("repeats a story when there is no other", () => {
  renderTile([STORIES[0]], [STORIES[0]]);

  expect(screen.getByText("Noticia 1")).toBeOnTheScreen();
});
