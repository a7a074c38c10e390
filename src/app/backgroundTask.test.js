import { installAdapters } from "~/adapters";
import { setApiUrl } from "~/network/client";
import { SECURE_KEYS } from "~/storage/keys";
import { buildPage } from "~/testing/factories/community";
import { buildInboxEntry } from "~/testing/factories/notifications";
import {
  Notifications,
  TaskManager,
  writeStorage,
} from "~/testing/productionEntry";
import { stubApiResponse, stubNetworkFailure } from "~/testing/server";

const INBOX_PATH = "/devices/stored-id/notifications";

function runBackgroundTask() {
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return runTask();
}

test("shows a missed alert in a process that never mounted the app", async () => {
  installAdapters(undefined);
  setApiUrl(undefined);
  await writeStorage({ secureStore: { [SECURE_KEYS.deviceId]: "stored-id" } });
  stubApiResponse(INBOX_PATH, buildPage([buildInboxEntry({ title: "Sismo" })]));

  await runBackgroundTask();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      content: expect.objectContaining({ title: "Sismo" }),
    }),
  );
});

test("reports a failure to the system while offline", async () => {
  await writeStorage({ secureStore: { [SECURE_KEYS.deviceId]: "stored-id" } });
  stubNetworkFailure(INBOX_PATH);

  expect(await runBackgroundTask()).toBe("failed");
});
