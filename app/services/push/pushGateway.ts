import * as z from 'zod';

export const pushPayloadSchema = z.object({
  /** Scheduling the same id again replaces the earlier notification. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The link that a tap opens, such as `sessions/<id>`. */
  path: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushGateway {
  /** Asks nothing of the user. */
  permission(): Promise<PushPermission>;
  /** Asks the user for permission. */
  register(): Promise<PushPermission>;
  /** Hands over each notification that is tapped, also the one that started the app. Returns a way to stop. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
  schedule(at: number, payload: PushPayload): Promise<void>;
  cancelAll(): Promise<void>;
  /** Present where notifications stay on show. They name sessions and the people met. */
  dismissShown?: () => Promise<void>;
  /** Present where the app can lead to the system's notification settings. */
  openSettings?: () => Promise<unknown>;
  /** Present where notifications come late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<unknown>;
}
