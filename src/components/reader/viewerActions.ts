import { setStringAsync } from 'expo-clipboard';
import { createContext, useContext } from 'react';
import { Linking } from 'react-native';
import Toast from 'react-native-toast-message';
import { showSuccessToast } from '../../hooks/feedback';
import type { Mailbox } from '../../types/recordParts';

/** What the parts of the viewer ask their screen to do. */
export interface ViewerActions {
  /** Shows where `url` leads and offers to open it. */
  showLink(url: string): void;
  /** Opens Search for the mail and events of `people`. */
  searchPeople(people: Mailbox[]): void;
  /** Null when the item was opened from its conversation. */
  showConversation: (() => void) | null;
  /** Reports whether the item's title has scrolled off the screen. */
  setIsTitleHidden(isTitleHidden: boolean): void;
}

export const ViewerActionsContext = createContext<ViewerActions | null>(null);

export function useViewerActions(): ViewerActions {
  const actions = useContext(ViewerActionsContext);
  if (!actions) {
    throw new Error('ViewerActionsContext has no provider');
  }
  return actions;
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showSuccessToast('Copied');
}

/** An iPad has no phone app, and any device can be without a mail app. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    Toast.show({ type: 'error', text1: 'No app on this device can open that' });
  }
}
