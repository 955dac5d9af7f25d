import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Secondary text at the end of the heading. */
  detail?: string;
  /** Secondary text below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, detail, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.text}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {Boolean(footnote) && (
        <AppText variant="caption" color="secondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
