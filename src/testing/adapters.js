/** The adapters that every test gets. A test adds others with `Object.assign(getAdapters(), …)`. */
export function buildFakeAdapters() {
  const secrets = new Map();

  return {
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => secrets.delete(key),
    },
    system: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
  };
}
