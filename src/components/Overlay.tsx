import { NavigationContext } from '@react-navigation/native';
import {
  Fragment,
  useContext,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { removeOverlay, setOverlay, useOverlayStore } from '../stores/overlayStore';

/**
 * Renders its children above every screen. It is not a native Modal, because iOS cannot present a
 * share sheet, a picker or another modal while one is closing.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    setOverlay(id, <NavigationContext value={navigation}>{children}</NavigationContext>);
  }, [id, navigation, children]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}

/** Hides `children` from screen readers while an overlay covers them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <>
      <View aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
