export type PushMessage = ({shareId: string} | {postId: string}) & {
  /** The same on every delivery of this message. */
  id: string;
  title: string;
  body: string;
};

export interface DeviceRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService {
  /** Returns this installation's token, for the server. */
  register(): Promise<DeviceRegistration>;
  /** Reports each message once. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void | Promise<void>): () => void;
  /** Takes messages from the socket or a fetch. Resolves when the listeners have finished. */
  receiveMessages(messages: PushMessage[]): Promise<void>;
}

export interface ReminderNotification {
  contactId: string;
  title: string;
  body: string;
  /** In milliseconds. A time that has passed shows the notification at once. */
  time: number;
}

/** The screen that a tapped notification opens. */
export type NotificationTarget = {shareId: string} | {contactId: string} | {postId: string};

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a dialog if the user has refused before. */
  requestPermission(): Promise<boolean>;
  showMessage(message: PushMessage): Promise<void>;
  /** Replaces the contact's earlier reminder. The system shows it also while the app is closed. */
  scheduleReminder(reminder: ReminderNotification): Promise<void>;
  /** Also removes the reminder if it is shown already. */
  cancelReminder(contactId: string): Promise<void>;
  /** Removes the notifications that are shown and those that are scheduled. */
  removeAll(): Promise<void>;
  /** Call this at start-up, outside any component: a tap can arrive while no UI exists. */
  registerHandlers(): void;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}

export interface BackgroundFetch {
  /** Call this at start-up. The system runs `task` every 15 minutes at best. */
  registerTask(task: () => Promise<void>): void;
}
