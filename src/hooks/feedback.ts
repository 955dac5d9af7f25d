import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../services/errorMessages';
import { getErrorCode } from '../types/errors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function showToast(type: 'success' | 'info' | 'error', title: string, detail?: string): void {
  const visibilityTime = detail ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: title, text2: detail, visibilityTime });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export function showSuccessToast(title: string): void {
  showToast('success', title);
}

export function showInfoToast(title: string, detail?: string): void {
  showToast('info', title, detail);
}

/** Shows nothing for a cancellation, which the user asked for. */
export function showErrorToast(error: unknown): void {
  if (getErrorCode(error) !== 'cancelled') {
    const { title, advice } = getErrorMessage(error);
    showToast('error', title, advice);
  }
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
