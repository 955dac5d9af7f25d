import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';

interface TextFieldProps extends TextInputProps {
  'aria-label': string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ leading, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: theme.card, borderColor: theme.border }]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.textSecondary}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        {...inputProps}
        style={[styles.input, { color: theme.text }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
