import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `Card`. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: theme.card, borderColor: theme.border },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
