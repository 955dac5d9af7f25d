import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../utils/format';
import type { YearBar } from './yearBars';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 5;
const LABEL_WIDTH = 52;

/** `bars` must not be empty. */
export function MailPerYearChart({ bars }: { bars: YearBar[] }): ReactElement {
  const theme = useTheme();
  const peakBar = bars.reduce((peak, bar) => (bar.count > peak.count ? bar : peak));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const description = bars.map((bar) => `${bar.label}: ${formatCount(bar.count, 'email')}`);
  return (
    <>
      <View>
        <AppText variant="strong">Emails per year</AppText>
        <AppText variant="caption" color="secondary">
          Most in {peakBar.label}: {formatCount(peakBar.count, 'email')}
        </AppText>
      </View>
      <View accessible role="img" aria-label={description.join('; ')} style={styles.chart}>
        {bars.map((bar, index) => (
          <View key={bar.label} style={styles.column}>
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  bar !== peakBar && bar.count > 0 && styles.dimmedBar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (bar.count / peakBar.count) * CHART_HEIGHT),
                    backgroundColor: bar.count > 0 ? theme.accent : theme.border,
                  },
                ]}
              />
            </View>
            <View style={styles.label}>
              {(bars.length - 1 - index) % labelInterval === 0 && (
                <AppText
                  variant="caption"
                  color="secondary"
                  align="center"
                  allowFontScaling={false}
                >
                  {bar.label}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'center', paddingTop: SPACING.xs },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  plot: { height: CHART_HEIGHT, width: '72%', maxWidth: 44, justifyContent: 'flex-end' },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  dimmedBar: { opacity: 0.55 },
  label: { width: LABEL_WIDTH },
});
