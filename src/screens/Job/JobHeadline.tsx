import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';

interface JobHeadlineProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function JobHeadline({ icon, tone, title, detail }: JobHeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <Icon name={icon} tone={tone} size={68} />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 2, paddingBottom: SPACING.sm },
});
