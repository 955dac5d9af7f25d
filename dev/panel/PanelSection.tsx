import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface PanelSectionProps {
  title: string;
  actions: { label: string; isActive?: boolean; onPress: () => void }[];
  /** Called after any action. */
  onDone: () => void;
}

export function PanelSection({ title, actions, onDone }: PanelSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ label, isActive, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => {
              onPress();
              onDone();
            }}
            style={[styles.action, isActive && styles.activeAction]}
          >
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#a1a1aa', fontSize: 13, fontWeight: '600' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: '#3f3f46',
  },
  activeAction: { backgroundColor: '#2563eb' },
  label: { color: '#ffffff', fontSize: 14 },
});
