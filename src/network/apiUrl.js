import Constants from "expo-constants";

/** Returns the URL of a release build, or else the API on the computer that runs Metro. */
export function getDefaultApiUrl() {
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`
  );
}
