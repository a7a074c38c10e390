import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { getAdapters } from "~/adapters";
import { setOnline } from "~/stores/connection";
import { useToastStore } from "~/stores/toast";
import { buildAnswer } from "~/testing/factories/assistant";
import { buildCommune } from "~/testing/factories/common";
import { getCurrentRoute, renderWithProviders } from "~/testing/render";
import { getApiRequests, stubApiResponse } from "~/testing/server";

import AskBox from "./AskBox";
import AskPanel from "./AskPanel";

function renderAssistant(options) {
  renderWithProviders(
    <>
      <AskBox />
      <AskPanel />
    </>,
    { routeNames: ["Weather", "Safety"], ...options },
  );
}

function stubAnswer(body, options) {
  stubApiResponse("/assistant/ask", body, { method: "POST", ...options });
}

async function sendQuestion(question) {
  fireEvent.changeText(screen.getByTestId("ask-input"), question);
  await userEvent.press(screen.getByTestId("ask-send"));
}

test("sends the trimmed question with the user's commune", async () => {
  stubAnswer(buildAnswer());
  renderAssistant();

  await sendQuestion(" ¿llueve? ");

  await screen.findByText("Sí, 70 % de lluvia.");
  expect(getApiRequests("/assistant/ask")[0].body).toEqual({
    question: "¿llueve?",
    commune: "13120",
  });
});

test("an answer clears the box", async () => {
  stubAnswer(buildAnswer());
  renderAssistant();

  await sendQuestion("¿llueve?");

  await screen.findByTestId("ask-answer");
  expect(screen.getByTestId("ask-input")).toHaveDisplayValue("");
});

test("a suggestion leaves the typed text in the box", async () => {
  stubAnswer(buildAnswer());
  renderAssistant();
  fireEvent.changeText(screen.getByTestId("ask-input"), "precio de la");

  await userEvent.press(screen.getByText("¿Llueve mañana?"));

  await screen.findByTestId("ask-answer");
  expect(screen.getByTestId("ask-input")).toHaveDisplayValue("precio de la");
});

test("an answer links to the screen of its topic", async () => {
  stubAnswer(buildAnswer());
  renderAssistant();
  await sendQuestion("¿llueve?");

  await userEvent.press(await screen.findByText("Ver el clima"));

  expect(getCurrentRoute().name).toBe("Weather");
});

test("the link names the user's city when the answer is about another", async () => {
  stubAnswer(buildAnswer({ commune: "09101" }));
  renderAssistant();

  await sendQuestion("¿llueve en Temuco?");

  expect(await screen.findByText("Ver el clima en Ñuñoa")).toBeOnTheScreen();
});

test("an emergency number opens the dialer", async () => {
  const links = [{ title: "131 Ambulancia", url: "tel:131" }];
  stubAnswer(buildAnswer({ topics: ["emergency"], links }));
  renderAssistant();
  await sendQuestion("auxilio");

  await userEvent.press(await screen.findByText("131 Ambulancia"));

  expect(getAdapters().system.openUrl).toHaveBeenCalledWith("tel:131");
});

test("emergency numbers come before the answer's text", async () => {
  const links = [{ title: "131 Ambulancia", url: "tel:131" }];
  stubAnswer(
    buildAnswer({ answer: "Llama ahora.", topics: ["emergency"], links }),
  );
  renderAssistant();

  await sendQuestion("auxilio");

  expect(await screen.findByTestId("ask-answer")).toHaveTextContent(
    /131 Ambulancia.*Llama ahora/,
  );
});

test("a refused question shows the limit and stays in the box", async () => {
  stubAnswer({ code: "question_limit" }, { status: 429 });
  renderAssistant();

  await sendQuestion("¿llueve?");

  expect(useToastStore.getState().message).toMatch(/20 preguntas/);
  expect(screen.getByTestId("ask-input")).toHaveDisplayValue("¿llueve?");
});

test("a pending question blocks a second one", async () => {
  let finishRequest;
  stubAnswer(() => new Promise((resolve) => (finishRequest = resolve)));
  renderAssistant();
  await sendQuestion("¿llueve?");

  await sendQuestion("¿tembló?");

  finishRequest(buildAnswer());
  await screen.findByTestId("ask-answer");
  expect(getApiRequests("/assistant/ask")).toHaveLength(1);
});

test.each([
  [300, true],
  [301, false],
])("%i emoji can be sent: %s", (length, isEnabled) => {
  renderAssistant();

  fireEvent.changeText(screen.getByTestId("ask-input"), "🌧".repeat(length));

  expect(
    screen.getByRole("button", {
      name: "Enviar pregunta",
      disabled: !isEnabled,
    }),
  ).toBeOnTheScreen();
});

test("outside Santiago there is no Metro suggestion", () => {
  renderAssistant({ commune: buildCommune({ isGreaterSantiago: false }) });

  expect(screen.queryByTestId("ask-suggestion-subway")).not.toBeOnTheScreen();
});

test("offline, the panel links to the safety screen", async () => {
  setOnline(false);
  renderAssistant();

  await userEvent.press(screen.getByTestId("ask-offline-safety"));

  expect(getCurrentRoute().name).toBe("Safety");
});
