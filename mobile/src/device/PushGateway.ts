export type PushPermissionStatus = "undetermined" | "granted" | "denied";

export interface PushMessage {
  title: string;
  body: string;
  /** A `hourtide://` link to the timesheet or leave request. */
  url: string;
  /** True if the user tapped the system's notification, false if it arrived in the foreground. */
  wasOpened: boolean;
}

export interface PushGateway {
  getStatus(): Promise<PushPermissionStatus>;
  requestPermission(): Promise<PushPermissionStatus>;
  /** Starts delivery of `userId`'s messages to this device. Resolves to a function that stops it. */
  register(userId: string): Promise<() => void>;
  /** Returns an unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
