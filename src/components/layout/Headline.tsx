import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsLargeWindow } from '../../hooks/useIsLargeWindow';
import { AppText } from '../AppText';

interface HeadlineProps {
  illustration: ReactNode;
  title: string;
  caption: string;
}

/** The centred opening of a screen. */
export function Headline({ illustration, title, caption }: HeadlineProps): ReactElement {
  const isLargeWindow = useIsLargeWindow();
  return (
    <View style={[styles.headline, isLargeWindow && styles.largeHeadline]}>
      {illustration}
      <AppText
        role="heading"
        variant={isLargeWindow ? 'hero' : 'headline'}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  largeHeadline: { gap: SPACING.sm, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.sm },
  caption: { maxWidth: 400 },
});
