import type {BackgroundFetch, Notifications, NotificationTarget} from '../../src/platform/push';

const PERMISSION_KEY = 'notificationPermission';
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Shows each message as a banner at the top of the page, until it is clicked. */
export function createNotifications(): Notifications {
  let pressListener: ((target: NotificationTarget) => void) | undefined;
  const reminderTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const hasPermission = async (): Promise<boolean> => localStorage.getItem(PERMISSION_KEY) !== null;

  async function showBanner(title: string, target: NotificationTarget): Promise<void> {
    if (await hasPermission()) {
      const banner = document.body.appendChild(document.createElement('button'));
      banner.className = 'notification';
      banner.textContent = title;
      banner.onclick = () => {
        banner.remove();
        pressListener?.(target);
      };
    }
  }

  async function cancelReminder(contactId: string): Promise<void> {
    clearTimeout(reminderTimers.get(contactId));
  }

  return {
    hasPermission,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return true;
    },
    showMessage: message =>
      showBanner(
        message.title,
        'shareId' in message ? {shareId: message.shareId} : {postId: message.postId},
      ),
    // A browser shows it only while the page is open.
    async scheduleReminder({contactId, title, time}) {
      await cancelReminder(contactId);
      const delayMs = Math.max(0, time - Date.now());
      if (delayMs <= MAX_TIMER_DELAY_MS) {
        reminderTimers.set(
          contactId,
          setTimeout(() => showBanner(title, {contactId}), delayMs),
        );
      }
    },
    cancelReminder,
    async removeAll() {
      reminderTimers.forEach(timer => clearTimeout(timer));
      document.querySelectorAll('.notification').forEach(banner => banner.remove());
    },
    registerHandlers: () => undefined,
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
}

/** A browser has no scheduler for this: call `runBackgroundFetch()` in the console. */
export const backgroundFetch: BackgroundFetch = {
  registerTask: task => Object.assign(window, {runBackgroundFetch: task}),
};
