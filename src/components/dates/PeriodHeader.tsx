import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface PeriodHeaderProps {
  title: string;
  /** Completes the labels "Previous …" and "Next …". */
  periodName: string;
  onStep: (step: 1 | -1) => void;
  onTitlePress?: () => void;
}

export function PeriodHeader({
  title,
  periodName,
  onStep,
  onTitlePress,
}: PeriodHeaderProps): ReactElement {
  const titleText = (
    <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable
          aria-label={`${title}, choose a month`}
          onPress={onTitlePress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" tone="blue" size={16} />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon="chevron-back"
        size={22}
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        size={22}
        label={`Next ${periodName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
