import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TOAST_SHADOW } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { useOverlayStore } from '../stores/overlayStore';
import { Notice } from './Notice';

/** Keeps a toast above a screen's primary action. */
const FOOTER_CLEARANCE = 88;

const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  (['success', 'info', 'error'] as const).map((severity) => [
    severity,
    ({ isVisible, text1 = '', text2 }) =>
      isVisible && (
        <View style={styles.toast}>
          <Notice severity={severity} title={text1} detail={text2} />
        </View>
      ),
  ]),
);

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useOverlayStore((state) => state.overlays.size > 0);
  return (
    <Toast
      config={TOAST_CONFIG}
      position={isSheetOpen ? 'top' : 'bottom'}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, borderRadius: RADIUS.card, boxShadow: TOAST_SHADOW },
});
