import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';

/** The band that names the month, day or initial of the rows below it. */
export function ListHeading({ title }: { title: string }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.band, { backgroundColor: theme.controlFill }]}>
      <AppText role="heading" variant="caption" color="neutral" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACING.lg, paddingVertical: 5 },
  title: { fontWeight: '600' },
});
