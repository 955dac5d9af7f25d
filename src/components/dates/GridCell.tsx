import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../hooks/feedback';
import { AppText, type TextColor } from '../AppText';
import { Touchable } from '../Touchable';

const MARK_HEIGHT = 40;

/** Where a cell lies in the selected range. */
type RangePosition = 'outside' | 'only' | 'first' | 'inside' | 'last';

/** `first` and `last` are inclusive, and a null bound is unlimited unless both are null. */
export function getRangePosition(
  value: number,
  first: number | null,
  last: number | null,
): RangePosition {
  if (value === first) {
    return value === last ? 'only' : 'first';
  }
  if (value === last) {
    return 'last';
  }
  const isInside =
    (first ?? last) !== null && value > (first ?? -Infinity) && value < (last ?? Infinity);
  return isInside ? 'inside' : 'outside';
}

interface GridCellProps {
  text: string;
  label: string;
  position: RangePosition;
  /** The colour of the text outside the selection. */
  color?: TextColor;
  /** Marks the selection with a circle instead of a pill. */
  isRound?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the cell. */
  children?: ReactNode;
}

/** A day, month or year. The ends of a range are filled, and a band joins them. */
export function GridCell({
  text,
  label,
  position,
  color = 'primary',
  isRound = false,
  onPress,
  style,
  children,
}: GridCellProps): ReactElement {
  const theme = useTheme();
  const isSelected = position !== 'outside';
  const isEnd = isSelected && position !== 'inside';
  const hasBand = isSelected && position !== 'only';
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.cell, style]}
    >
      <View style={styles.line}>
        {hasBand && (
          <View
            style={[styles.band, styles[position], { backgroundColor: theme.tones.blue.fill }]}
          />
        )}
        <View
          style={[
            styles.mark,
            isRound ? styles.circle : styles.pill,
            isEnd && { backgroundColor: theme.primary },
          ]}
        >
          <AppText
            variant={isEnd ? 'strong' : 'row'}
            color={isEnd ? 'onPrimary' : isSelected ? 'blue' : color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  line: { alignItems: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0 },
  first: { left: '50%', right: 0 },
  inside: { left: 0, right: 0 },
  last: { left: 0, right: '50%' },
  mark: {
    height: MARK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  circle: { width: MARK_HEIGHT },
  pill: { alignSelf: 'stretch' },
});
