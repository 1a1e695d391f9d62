import { useStore } from 'zustand';
import type { NotificationState } from '../services/notifications/notificationService.types';
import { useAppRuntime } from './useAppRuntime';

export function useNotificationStore<Selection>(
  selector: (state: NotificationState) => Selection,
): Selection {
  return useStore(useAppRuntime().notificationStore, selector);
}
