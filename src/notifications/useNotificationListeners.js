export default function useNotificationListeners() {}
