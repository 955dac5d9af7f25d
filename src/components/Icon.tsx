import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { useTheme } from '../contexts/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour to use in place of the tone's. */
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme.tones[tone].icon} />;
}
