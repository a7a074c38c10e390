import { isRunningInExpoGo } from "expo";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";

const BACKGROUND_TASK_NAME = "collect-notifications";
// The shortest interval that Android accepts. Both systems may wait much longer.
const BACKGROUND_INTERVAL_MINUTES = 15;

function createChannel({ id, name, isUrgent }) {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  return Notifications.setNotificationChannelAsync(id, {
    name,
    importance: isUrgent ? HIGH : DEFAULT,
  });
}

function subscribeToPushToken(listener) {
  // Expo Go has no remote notifications, and its token functions throw on Android.
  if (isRunningInExpoGo()) {
    return () => {};
  }
  const handleToken = ({ type, data }) =>
    listener({ platform: type, token: data });
  const subscription = Notifications.addPushTokenListener(handleToken);
  // It rejects offline and without push credentials. Realtime delivery needs no token.
  Notifications.getDevicePushTokenAsync().then(handleToken, () => {});
  return () => subscription.remove();
}

/** `shouldShowRemote(data)` decides whether a push that reaches the open app is displayed. */
function handleForeground(shouldShowRemote) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown =
        request.trigger?.type !== "push" ||
        shouldShowRemote(request.content.data);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Calls `listener(data)` for each tap, starting with the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data);
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

function showNotification({ id, title, body, channelId, data }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId },
  });
}

/** Must run in the global scope: the system starts the task without mounting the app. */
function defineBackgroundTask(runTask) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
    runTask().then(
      () => Success,
      () => Failed,
    ),
  );
}

function scheduleBackgroundTask() {
  return BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
    minimumInterval: BACKGROUND_INTERVAL_MINUTES,
  });
}

export default {
  getPermission: () => Notifications.getPermissionsAsync(),
  requestPermission: () => Notifications.requestPermissionsAsync(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  createChannel,
  defineBackgroundTask,
  handleForeground,
  scheduleBackgroundTask,
  showNotification,
  subscribeToPushToken,
  subscribeToTaps,
};
