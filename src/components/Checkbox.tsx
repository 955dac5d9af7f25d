import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

interface CheckboxProps {
  isChecked: boolean | 'mixed';
  isRound?: boolean;
}

/** The mark alone: the pressable around it has the role and state. */
export function Checkbox({ isChecked, isRound = false }: CheckboxProps): ReactElement {
  const theme = useTheme();
  const colors = isChecked
    ? { backgroundColor: theme.primary, borderColor: theme.primary }
    : { borderColor: theme.controlBorder };
  return (
    <View style={[styles.box, isRound && styles.round, colors]}>
      {isChecked && (
        <Icon
          name={isChecked === 'mixed' ? 'remove' : 'checkmark'}
          size={17}
          color={theme.onPrimary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 12 },
});
