import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../services/errorMessages';
import { getErrorCode } from '../types/errors';

const ERROR_TOAST_DURATION_MS = 6000;

export function showSuccessToast(title: string): void {
  Toast.show({ type: 'success', text1: title });
  AccessibilityInfo.announceForAccessibility(title);
}

/** Shows nothing for a cancellation, which the user asked for. */
export function showErrorToast(error: unknown): void {
  if (getErrorCode(error) === 'cancelled') {
    return;
  }
  const { title, advice } = getErrorMessage(error);
  Toast.show({
    type: 'error',
    text1: title,
    text2: advice,
    visibilityTime: ERROR_TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${advice}`);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
