import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifications} from '../push';

const channel = {id: 'opens', name: 'Opened links', importance: AndroidImportance.HIGH};

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createNotifications(): Notifications {
  let pressListener: ((shareId: string) => void) | undefined;
  let unreportedPress: Notification | undefined;
  let isInitialPressRead = false;

  function reportPress(notification: Notification | undefined): void {
    const shareId = notification?.data?.shareId;
    if (typeof shareId === 'string') {
      unreportedPress = pressListener ? undefined : notification;
      pressListener?.(shareId);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async showMessage({shareId, title, body}) {
      const channelId = await notifee.createChannel(channel);
      await notifee.displayNotification({
        // A share's later message replaces its earlier one.
        id: shareId,
        title: escapeText(title),
        body: escapeText(body),
        data: {shareId},
        android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
        ios: {sound: 'default'},
      });
    },
    removeAll() {
      unreportedPress = undefined;
      return notifee.cancelDisplayedNotifications();
    },
    registerHandlers() {
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
    onPress(listener) {
      pressListener = listener;
      reportPress(unreportedPress);
      // A later listener, as after the next sign-in, must not get the launch's tap again.
      if (!isInitialPressRead) {
        isInitialPressRead = true;
        notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
