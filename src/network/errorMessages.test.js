import { usePreferencesStore } from "~/stores/preferences";
import { buildCommune } from "~/testing/factories/common";

import { describeError } from "./errorMessages";

afterEach(() => jest.useRealTimers());

test("an hourly limit that ends after midnight names only the time", () => {
  jest.useFakeTimers({ now: Date.parse("2026-07-14T23:40:00-04:00") });
  usePreferencesStore.setState({ commune: buildCommune() });

  const message = describeError({
    code: "post_limit",
    retryAfterSeconds: 1800,
  });

  expect(message).toMatch(/a las 00:10/);
});
