import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_THEME } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPattern } from '../../utils/format';
import { AppText } from '../AppText';

/** Decorative: the full date is beside it. */
export function DateTile({ date }: { date: Date }): ReactElement {
  const { card, border, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: card, borderColor: border }]}>
      <AppText
        variant="badge"
        align="center"
        allowFontScaling={false}
        style={[styles.month, { backgroundColor: tones.amber.icon }]}
      >
        {formatPattern(date, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="headline" align="center" allowFontScaling={false} style={styles.day}>
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 60,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // The amber band is the same in both themes, so its text is always dark.
  month: { paddingVertical: 2, color: LIGHT_THEME.text },
  day: { paddingVertical: 6 },
});
