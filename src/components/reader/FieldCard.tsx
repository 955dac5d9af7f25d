import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Field } from '../../formats/description/describeRecord';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** A compact table of labelled, selectable values. Fields without a value are left out. */
export function FieldCard({ fields }: { fields: Field[] }): ReactElement | null {
  const hasLargeText = useHasLargeText();
  const filledFields = fields.filter(({ value }) => value !== '');
  if (filledFields.length === 0) {
    return null;
  }
  return (
    <Card isPadded>
      {filledFields.map(({ label, value }) => (
        <View key={label} style={!hasLargeText && styles.field}>
          <AppText variant="caption" color="secondary" style={!hasLargeText && styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" selectable style={!hasLargeText && styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: SPACING.sm },
  label: { width: '29%' },
  value: { flex: 1 },
});
