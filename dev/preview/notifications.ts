import type {BackgroundFetch, Notifications} from '../../src/platform/push';

const PERMISSION_KEY = 'notificationPermission';

/** Shows each message as a banner at the top of the page, until it is clicked. */
export function createNotifications(): Notifications {
  let pressListener: ((shareId: string) => void) | undefined;
  const hasPermission = async (): Promise<boolean> => localStorage.getItem(PERMISSION_KEY) !== null;
  return {
    hasPermission,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return true;
    },
    async showMessage({shareId, title}) {
      if (await hasPermission()) {
        const banner = document.body.appendChild(document.createElement('button'));
        banner.className = 'notification';
        banner.textContent = title;
        banner.onclick = () => {
          banner.remove();
          pressListener?.(shareId);
        };
      }
    },
    async removeAll() {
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
