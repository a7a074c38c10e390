/** Every key that the app writes. Renaming one loses what users have stored under it. */
export const STORAGE_KEYS = {
  preferences: "altiro.preferences",
  queryCache: "altiro.queryCache",
  vehicle: "altiro.vehicle",
  session: "altiro.session",
  drafts: "altiro.drafts",
  notificationSettings: "altiro.notificationSettings",
  inbox: "altiro.inbox",
};

export const SECURE_KEYS = {
  deviceId: "altiro.deviceId",
  sessionToken: "altiro.sessionToken",
};
