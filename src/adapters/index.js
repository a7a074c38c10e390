let installedAdapters;

/** Makes the entry point's device adapters available, also outside React. */
export function installAdapters(adapters) {
  installedAdapters = adapters;
}

/** @returns {typeof import("./native").default} */
export function getAdapters() {
  return installedAdapters;
}
