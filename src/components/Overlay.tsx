import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { removeOverlay, setOverlay, useOverlayStore } from '../stores/overlayStore';

/**
 * Renders its children above every screen. It is not a native Modal, because iOS cannot present a
 * share sheet, a picker or another modal while one is closing.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  // A keyboard that is already open would cover the overlay: its avoidance follows only changes.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setOverlay(id, <NavigationContext value={navigation}>{children}</NavigationContext>);
  }, [id, navigation, children]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}

/**
 * Hides all but the top layer from screen readers. A collapsable view would become a native view
 * when it is hidden, which detaches its content and attaches it again.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, node], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
