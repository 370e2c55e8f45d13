/** `undetermined` means that the system would show its permission dialog if asked. */
export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface SystemAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Names the app's notification channel in Android's Settings. */
  channelName: string;
  /** JSON, passed to the `onTap` handler. */
  payload: Record<string, unknown>;
}

/** The phone's notification centre. */
export interface SystemAlerts {
  getPermission(): Promise<AlertPermission>;
  requestPermission(channelName: string): Promise<AlertPermission>;
  showAlert(alert: SystemAlert): Promise<void>;
  dismissAlert(id: string): Promise<void>;
  dismissAllAlerts(): Promise<void>;
  /** Also calls `handler`, once, with a tap that started the app. Returns the unsubscribe function. */
  onTap(handler: (payload: unknown) => void): () => void;
}

/** Any promise may reject or never settle; the inbox does not depend on one. Payloads are not validated. */
export interface PushGateway extends SystemAlerts {
  /** Starts delivery to the signed-in user's device. Calling it again is safe, and resumes a delivery that failed. */
  register(deviceId: string): Promise<void>;
  /** Stops delivery and dismisses the delivered alerts. */
  unregister(deviceId: string): Promise<void>;
  /** A received payload shows nothing until `handler` calls `showAlert`. Returns the unsubscribe function. */
  onReceive(handler: (payload: unknown) => void): () => void;
}
