import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { installAdapters } from "~/adapters";
import i18n from "~/i18n";
import { setApiUrl } from "~/network/client";
import { queryClient } from "~/network/queryClient";

import { buildFakeAdapters } from "./adapters";
import { installFakeServer } from "./server";

// Records every store, so that each test starts from their initial state.
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const stores = [];
  return {
    ...zustand,
    create(initializer) {
      stores.push(zustand.create(initializer));
      return stores.at(-1);
    },
    resetStores() {
      stores.forEach((store) => store.setState(store.getInitialState(), true));
    },
  };
});

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) {
    act(notify);
  } else {
    notify();
  }
});

// A garbage-collection timer would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  installAdapters(buildFakeAdapters());
  installFakeServer();
  setApiUrl("https://api.test");
  jest.requireMock("zustand").resetStores();
  queryClient.clear();
  await AsyncStorage.clear();
  await i18n.changeLanguage("es");
});
