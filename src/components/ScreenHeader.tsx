import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** `IconButton`s, or a `Button` with the `text` variant. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  actions,
}: ScreenHeaderProps): ReactElement {
  const theme = useTheme();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          size={26}
          color={theme.text}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  withBackButton: { paddingLeft: 0 },
  titles: { flex: 1 },
});
