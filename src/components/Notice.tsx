import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import type { PressHandler } from '../hooks/useAsyncPress';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SEVERITY_STYLES = {
  info: { icon: 'information-circle', tone: 'blue' },
  success: { icon: 'checkmark-circle', tone: 'green' },
  warning: { icon: 'warning', tone: 'amber' },
  error: { icon: 'alert-circle', tone: 'red' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface NoticeProps {
  severity: keyof typeof SEVERITY_STYLES;
  title: string;
  detail?: string;
  action?: { label: string; onPress: PressHandler };
}

export function Notice({ severity, title, detail, action }: NoticeProps): ReactElement {
  const { icon, tone } = SEVERITY_STYLES[severity];
  const { tones } = useTheme();
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      style={[styles.action, !hasLargeText && styles.trailingAction]}
    >
      <AppText
        variant="label"
        color="blue"
        align={hasLargeText ? 'left' : 'right'}
        style={styles.actionLabel}
      >
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <View
      role={severity === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="neutral">
            {detail}
          </AppText>
        )}
        {hasLargeText && actionButton}
      </View>
      {!hasLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  trailingAction: { maxWidth: '35%' },
  actionLabel: { fontWeight: '600' },
});
