import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { usePreferencesStore } from "~/stores/preferences";

import * as en from "./locales/en";
import * as es from "./locales/es";

export const LANGUAGE_NAMES = { es: "Español", en: "English" };

/** Joins the `errors` of every subject, so that one lookup finds any error code. */
function buildTranslation(subjects) {
  const errors = Object.assign(
    {},
    ...Object.values(subjects).map((subject) => subject.errors),
  );
  return { ...subjects, errors };
}

function getDeviceLanguage() {
  return getLocales()[0].languageCode === "es" ? "es" : "en";
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    es: { translation: buildTranslation(es) },
    en: { translation: buildTranslation(en) },
  },
  lng: getDeviceLanguage(),
  fallbackLng: "es",
  // React renders strings as text, and users' text must not be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language && language !== i18n.language) {
    i18n.changeLanguage(language);
  }
});

export default i18n;
