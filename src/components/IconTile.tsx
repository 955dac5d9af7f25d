import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'blue',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const borderRadius = isRound ? size / 2 : size / 4;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
