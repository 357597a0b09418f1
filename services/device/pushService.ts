import { z } from 'zod';

/** `requestable` means that `register` can still show the system's prompt. */
export type PushPermission = 'requestable' | 'granted' | 'refused';

const pushMessageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The survey that a tap opens. */
  assignmentId: z.string(),
});
type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushEventSchema = z.object({ userId: z.string(), message: pushMessageSchema });
export type PushEvent = z.infer<typeof pushEventSchema>;
export type PushHandler = (event: PushEvent) => void;

/** Shows notifications on this phone. `onReceive` and `onTap` return the unsubscribe function. */
export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /** Must precede any message. Prompts unless permission is granted, so it then needs a tap. */
  register(): Promise<PushPermission>;
  send(userId: string, message: PushMessage): Promise<void>;
  /** Sends at `time`, also offline or with the app closed. Replaces a message of the same id. */
  schedule(userId: string, message: PushMessage, time: Date): Promise<void>;
  /** Cancels the message if it is scheduled, and dismisses it if it is shown. */
  cancel(messageId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports a message that arrives while the app is in the foreground. */
  onReceive(handler: PushHandler): () => void;
  /** Reports each tap once, including the one that launched the app. */
  onTap(handler: PushHandler): () => void;
}
