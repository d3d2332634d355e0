export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type BladeNotification = {
  /** Sending an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The razor that a tap opens. */
  razorId: string;
  /** When to deliver it; at once if omitted. */
  deliverAt?: number;
};

export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  sendNotification(notification: BladeNotification): Promise<void>;
  /** The ids of the notifications that are scheduled or still shown. */
  listActiveIds(): Promise<string[]>;
  withdrawNotification(id: string): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns a function that unsubscribes. */
  addTapListener(listener: (razorId: string) => void): () => void;
};
