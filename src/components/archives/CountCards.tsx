import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_STYLES } from '../../constants/itemKinds';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsLargeWindow } from '../../hooks/useIsLargeWindow';
import { ITEM_KINDS, type ItemCounts, type ItemKind } from '../../types/model';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface CountCardsProps {
  counts: ItemCounts;
  /** Called for a kind that has items. Without it, the cards only show their counts. */
  onPressKind?: (kind: ItemKind) => void;
}

export function CountCards({ counts, onPressKind }: CountCardsProps): ReactElement {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const isLargeWindow = useIsLargeWindow();
  return (
    <View style={styles.grid}>
      {ITEM_KINDS.map((kind) => {
        const { icon, tone, countLabel, noun } = KIND_STYLES[kind];
        const cardStyle = [
          styles.card,
          isLargeWindow && styles.quarterWidth,
          hasLargeText && styles.fullWidth,
          { backgroundColor: theme.card, borderColor: theme.border },
        ];
        const content = (
          <>
            <View style={[styles.stripe, { backgroundColor: theme.tones[tone].icon }]} />
            <View style={styles.text}>
              <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(counts[kind])}
              </AppText>
              <AppText variant="caption" color="secondary">
                {countLabel}
              </AppText>
            </View>
            <Icon name={icon} tone={tone} />
          </>
        );
        return onPressKind && counts[kind] > 0 ? (
          <Touchable
            key={kind}
            aria-label={formatCount(counts[kind], noun)}
            onPress={() => onPressKind(kind)}
            style={cardStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View key={kind} accessible style={cardStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  quarterWidth: { flexBasis: '20%' },
  fullWidth: { flexBasis: '100%' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  text: { flex: 1 },
});
