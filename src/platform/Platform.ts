import type {ComponentType} from 'react';
import type {AudioPlayerProps, AudioRecorder} from './audio';
import type {BillingService} from './billing';
import type {FilePicker, FileSystem} from './files';
import type {FileSharing} from './fileSharing';
import type {KeyboardBridge} from './keyboard';
import type {BackgroundFetch, Notifications, PushService} from './push';
import type {ViewerProps} from './viewers';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface IncomingLinks {
  /** Reports the link that opened the app and every later one. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface ShareSheet {
  /** Resolves to `cancelled` if the user closes the sheet. On Android, choosing an app completes it. */
  shareText(text: string): Promise<'completed' | 'cancelled'>;
}

/** The device's capabilities. The entry point builds them and passes them to `App`. */
export interface Platform {
  AudioPlayer: ComponentType<AudioPlayerProps>;
  audioRecorder: AudioRecorder;
  backgroundFetch: BackgroundFetch;
  billing: BillingService;
  clipboard: Clipboard;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  incomingLinks: IncomingLinks;
  keyboardBridge: KeyboardBridge;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  push: PushService;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  /** Holds the token of a sign-out that has not reached the server yet. */
  unrevokedTokenStorage: TokenStorage;
  PdfViewer: ComponentType<ViewerProps>;
  VideoPlayer: ComponentType<ViewerProps>;
}
