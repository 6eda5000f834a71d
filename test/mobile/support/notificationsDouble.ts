/** `pending` holds what is scheduled. Tests simulate a tap through `listener.onOpen`. */
export function createNotificationsDouble() {
  const pending = new Map();
  const notifications = {
    pending,
    permission: "undetermined",
    promptResult: "granted",
    launchCategory: null,
    listener: null,
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => (notifications.permission = notifications.promptResult)),
    openSystemSettings: jest.fn(),
    listScheduled: async () => [...pending.values()],
    schedule: jest.fn(async (notification) => void pending.set(notification.id, notification)),
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    subscribe(listener) {
      notifications.listener = listener;
      if (notifications.launchCategory) listener.onOpen(notifications.launchCategory);
      notifications.launchCategory = null;
      return () => void (notifications.listener = null);
    },
  };
  return notifications;
}
