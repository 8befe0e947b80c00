import type { Notification } from "expo-notifications";
import { pushMessageSchema } from "@shared/push/message";

export const messageOf = (notification: Notification) =>
  pushMessageSchema.safeParse(notification.request.content.data).data;
