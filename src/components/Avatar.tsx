import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const AVATAR_TONES: Tone[] = ['blue', 'amber', 'purple', 'green'];

/** The first letter of each word, in the scripts that have case. */
const WORD_INITIALS = /(?:^|[\s"'(])([A-Za-z\u00c0-\u052f])/g;
const FIRST_IDEOGRAPH = /^[\u3040-\u9fff\uac00-\ud7af]/;

function getInitials(name: string): string {
  const initials = Array.from(name.matchAll(WORD_INITIALS), (match) => match[1]);
  return FIRST_IDEOGRAPH.exec(name)?.[0] ?? initials.slice(0, 2).join('').toUpperCase();
}

/** The same name always gets the same tone. */
function getNameTone(name: string): Tone {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'blue';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { tones } = useTheme();
  const initials = getInitials(name);
  if (initials === '') {
    return <IconTile icon="person" tone="neutral" size={size} isRound />;
  }
  const tone = getNameTone(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].fill },
      ]}
    >
      <AppText
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
