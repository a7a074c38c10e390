import Constants from "expo-constants";

/** Returns the URL of a release build, or else the API on the computer that runs Metro. */
export function getDefaultApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  if (!metroHost) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built");
  }
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
