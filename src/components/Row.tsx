import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { SPACING } from '../constants/layout';
import type { PressHandler } from '../hooks/useAsyncPress';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ProBadge } from './ProBadge';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-expanded'
  | 'onLongPress'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  title: string;
  caption?: string;
  /** Trailing text. */
  value?: string;
  /** A plain leading icon. */
  icon?: IconName;
  /** A leading icon on a tinted tile. */
  tileIcon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. Must not be pressable itself. */
  trailing?: ReactNode;
  /** Shows the PRO badge in place of the trailing element. */
  isLocked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  titleLineCount?: number;
  captionLineCount?: number;
  onPress?: PressHandler;
}

export function Row({
  title,
  caption,
  value,
  icon,
  tileIcon,
  tone = 'blue',
  leading,
  trailing,
  isLocked = false,
  isDestructive = false,
  isDisabled,
  titleLineCount,
  captionLineCount,
  onPress,
  ...touchableProps
}: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const iconTone = isDestructive ? 'red' : tone;
  const valueText = value !== undefined && (
    <AppText
      color="secondary"
      numberOfLines={hasLargeText ? undefined : 1}
      style={!hasLargeText && styles.value}
    >
      {value}
    </AppText>
  );

  function renderTrailing(isPending: boolean): ReactNode {
    if (isPending) {
      return <ActivityIndicator aria-label="Working" />;
    }
    if (isLocked) {
      return !hasLargeText && <ProBadge />;
    }
    return trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing;
  }

  function renderContent(isPending: boolean): ReactElement {
    return (
      <>
        {leading}
        {tileIcon && <IconTile icon={tileIcon} tone={iconTone} />}
        {icon && <Icon name={icon} tone={iconTone} size={22} />}
        <View style={styles.text}>
          <AppText
            variant="row"
            color={isDestructive ? 'red' : 'primary'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color="secondary" numberOfLines={captionLineCount}>
              {caption}
            </AppText>
          )}
          {hasLargeText && valueText}
          {hasLargeText && isLocked && (
            <View style={styles.stackedBadge}>
              <ProBadge />
            </View>
          )}
        </View>
        {!hasLargeText && valueText}
        {renderTrailing(isPending)}
      </>
    );
  }

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {renderContent(false)}
      </View>
    );
  }
  const label = [title, caption, value, isLocked && 'needs Mailtrunk Pro']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {renderContent}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  value: { maxWidth: '45%' },
});
