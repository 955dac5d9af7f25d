import { type ReactNode, useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { checkNativeCodecs } from '../checkNativeCodecs';
import type { DevControls } from '../devEnvironment';
import { FAKE_STORE_OUTCOMES } from '../fakeBilling';
import { PanelSection } from './PanelSection';

/** No item has this ID, so a result with it is stale. */
const MISSING_ITEM_ID = 0;

/** A tab at the screen's right edge that opens the controls of the fakes. */
export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const { store, billing, systemSearch } = controls;
  const { isPanelEnabled, isLowOnSpace, isSlowDevice } = useStore(store);
  const [isOpen, setIsOpen] = useState(false);

  if (!isPanelEnabled) {
    return null;
  }
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open developer panel"
        hitSlop={16}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }

  const closePanel = (): void => setIsOpen(false);
  const resetUnlock = (): void => {
    billing.refundPurchase();
    billing.setOwnership('notOwned');
  };
  const openSpotlightResult = (): void =>
    systemSearch.openResult(systemSearch.listEntries()[0]?.itemId ?? MISSING_ITEM_ID);

  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Close developer panel"
        onPress={closePanel}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <PanelSection
          title="Store outcome"
          onDone={closePanel}
          actions={FAKE_STORE_OUTCOMES.map((outcome) => ({
            label: outcome,
            isActive: outcome === billing.getOutcome(),
            onPress: () => billing.setOutcome(outcome),
          }))}
        />
        <PanelSection
          title="Purchase"
          onDone={closePanel}
          actions={[
            { label: 'Approve', onPress: billing.approvePurchase },
            { label: 'Refund', onPress: billing.refundPurchase },
            { label: 'Reset the unlock', onPress: resetUnlock },
          ]}
        />
        <PanelSection
          title="System events"
          onDone={closePanel}
          actions={[
            { label: 'Spotlight tap', onPress: openSpotlightResult },
            { label: 'Incoming file', onPress: controls.emitIncomingFile },
          ]}
        />
        <PanelSection
          title="Device"
          onDone={closePanel}
          actions={[
            {
              label: 'Low space',
              isActive: isLowOnSpace,
              onPress: () => store.setState({ isLowOnSpace: !isLowOnSpace }),
            },
            {
              label: 'Slow device',
              isActive: isSlowDevice,
              onPress: () => store.setState({ isSlowDevice: !isSlowDevice }),
            },
            ...(Platform.OS === 'ios'
              ? [{ label: 'Check native codecs', onPress: checkNativeCodecs }]
              : []),
          ]}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '46%',
    width: 14,
    paddingVertical: 6,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#52525b99',
  },
  tabText: { color: '#ffffff', fontSize: 8, fontWeight: '700', textAlign: 'center' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  panel: {
    flexGrow: 0,
    width: 290,
    maxHeight: '85%',
    marginRight: 12,
    borderRadius: 16,
    backgroundColor: '#18181b',
  },
  panelContent: { padding: 16, gap: 16 },
});
