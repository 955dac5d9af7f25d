import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';

interface BrandHeadingProps {
  emblem: ReactNode;
  title: string;
  caption: string;
}

/** The centred opening of a screen about the app itself. */
export function BrandHeading({ emblem, title, caption }: BrandHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {emblem}
      <AppText role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
