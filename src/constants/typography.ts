import type { TextStyle } from 'react-native';

export const DISPLAY_FONT = 'SpaceGrotesk-Medium';

export const TEXT_STYLES = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  headline: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
