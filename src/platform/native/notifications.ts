import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifications, NotificationTarget} from '../push';

const channels = {
  opens: {id: 'opens', name: 'Opened links', importance: AndroidImportance.HIGH},
  posts: {id: 'posts', name: 'Team posts', importance: AndroidImportance.HIGH},
  reminders: {id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH},
};

/** notifee refuses a trigger whose time passes before it is validated. */
const MIN_TRIGGER_DELAY_MS = 5_000;

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function buildNotification(
  channelName: keyof typeof channels,
  {id, title, body}: {id: string; title: string; body: string},
  target: NotificationTarget,
): Promise<Notification> {
  const channelId = await notifee.createChannel(channels[channelName]);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  };
}

function findTarget(notification: Notification | undefined): NotificationTarget | undefined {
  const {shareId, contactId, postId} = notification?.data ?? {};
  if (typeof shareId === 'string') {
    return {shareId};
  }
  if (typeof postId === 'string') {
    return {postId};
  }
  return typeof contactId === 'string' ? {contactId} : undefined;
}

function getReminderId(contactId: string): string {
  return `reminder-${contactId}`;
}

export function createNotifications(): Notifications {
  let pressListener: ((target: NotificationTarget) => void) | undefined;
  let unreportedPress: Notification | undefined;
  let isInitialPressRead = false;

  function reportPress(notification: Notification | undefined): void {
    const target = findTarget(notification);
    if (target) {
      unreportedPress = pressListener ? undefined : notification;
      pressListener?.(target);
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
    async showMessage(message) {
      // A share's later message replaces its earlier one.
      const notification =
        'shareId' in message
          ? buildNotification(
              'opens',
              {...message, id: message.shareId},
              {shareId: message.shareId},
            )
          : buildNotification('posts', message, {postId: message.postId});
      await notifee.displayNotification(await notification);
    },
    async scheduleReminder({contactId, title, body, time}) {
      const content = {id: getReminderId(contactId), title, body};
      const notification = await buildNotification('reminders', content, {contactId});
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(time, Date.now() + MIN_TRIGGER_DELAY_MS),
        // On Android this alarm fires in Doze too, and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancelReminder: contactId => notifee.cancelNotification(getReminderId(contactId)),
    removeAll() {
      unreportedPress = undefined;
      return notifee.cancelAllNotifications();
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
