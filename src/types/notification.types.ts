import * as z from 'zod';
import { itemKindSchema } from '../protocols/envelope/payloads';

/** Matches the relay's `PushData`, so that pushed and local notifications are handled alike. */
export const notificationDataSchema = z.object({
  /** A `status` notification says that an answer was not delivered. */
  type: z.enum(['event', 'status']),
  pairingId: z.string(),
  itemId: z.string(),
  kind: itemKindSchema,
  envelope: z.string().optional(),
});

/** `open` is a tap on the notification itself, or on its Review button. */
export const actionTypeSchema = z.enum(['approve', 'deny', 'reply', 'open']);

export type NotificationData = z.infer<typeof notificationDataSchema>;
export type NotificationActionType = z.infer<typeof actionTypeSchema>;
export type NotificationCategoryId = 'approval' | 'review' | 'question';

export interface LocalNotification extends ShownNotification {
  title: string;
  subtitle: string;
  body: string;
  categoryId?: NotificationCategoryId;
}

export interface ShownNotification {
  id: string;
  data: NotificationData;
}

export interface NotificationAction {
  /** The same for every report of one action. */
  id: string;
  type: NotificationActionType;
  /** The body that the user saw. */
  shownText: string;
  replyText?: string;
}

export interface NotificationButton {
  type: NotificationActionType;
  title: string;
  requiresUnlock: boolean;
  opensApp: boolean;
  textInput?: { placeholder: string; submitButtonTitle: string };
}

export interface NotificationConfiguration {
  categories: { id: NotificationCategoryId; buttons: NotificationButton[] }[];
  /** Android's notification channels, one per item kind. */
  channels: { id: NotificationData['kind']; name: string }[];
}
