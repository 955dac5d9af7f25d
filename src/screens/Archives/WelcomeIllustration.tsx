import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { BrandTile } from '../../components/BrandTile';
import { IconTile } from '../../components/IconTile';
import { KIND_STYLES } from '../../constants/itemKinds';
import { ITEM_KINDS, type ItemKind } from '../../types/model';

/** The sizes below are those in a window of this height. */
const BASE_WINDOW_HEIGHT = 844;
const MIN_SCALE = 0.65;

const TILE_POSITIONS: Record<ItemKind, ViewStyle> = {
  mail: { top: '7%', left: '5%', transform: [{ rotate: '-10deg' }] },
  event: { top: '3%', right: '3%', transform: [{ rotate: '9deg' }] },
  contact: { bottom: '3%', left: '2%', transform: [{ rotate: '7deg' }] },
  note: { bottom: '6%', right: '1%', transform: [{ rotate: '-8deg' }] },
};

/** The archive with its four types around it, sized to the window. */
export function WelcomeIllustration(): ReactElement {
  const scale = Math.max(MIN_SCALE, useWindowDimensions().height / BASE_WINDOW_HEIGHT);
  return (
    <View aria-hidden style={[styles.illustration, { width: 232 * scale, height: 136 * scale }]}>
      {ITEM_KINDS.map((kind) => (
        <View key={kind} style={[styles.kindTile, TILE_POSITIONS[kind]]}>
          <IconTile icon={KIND_STYLES[kind].icon} tone={KIND_STYLES[kind].tone} size={44 * scale} />
        </View>
      ))}
      <BrandTile icon="archive" size={96 * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  kindTile: { position: 'absolute' },
});
