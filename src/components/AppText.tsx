import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { Theme, Tone } from '../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';

export type TextColor = 'primary' | 'secondary' | 'onPrimary' | Tone;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function getTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'primary':
      return theme.text;
    case 'secondary':
      return theme.textSecondary;
    case 'onPrimary':
      return theme.onPrimary;
    default:
      return theme.tones[color].text;
  }
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[TEXT_STYLES[variant], { color: getTextColor(theme, color), textAlign: align }, style]}
    />
  );
}
