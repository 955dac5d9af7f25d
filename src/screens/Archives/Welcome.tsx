import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandTile } from '../../components/BrandTile';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { NumberedStep } from '../../components/NumberedStep';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { ITEM_KINDS, type ItemKind } from '../../types/model';

const TILE_POSITIONS: Record<ItemKind, ViewStyle> = {
  mail: { top: 10, left: 12, transform: [{ rotate: '-10deg' }] },
  event: { top: 4, right: 8, transform: [{ rotate: '9deg' }] },
  contact: { bottom: 4, left: 4, transform: [{ rotate: '7deg' }] },
  note: { bottom: 8, right: 2, transform: [{ rotate: '-8deg' }] },
};

const EXPORT_STEPS = [
  'Let Outlook finish syncing, then choose Tools\u00a0›\u00a0Export (in 2011: File\u00a0›\u00a0Export)',
  'Select what to keep, and save the file',
  'AirDrop it here, or put it in iCloud Drive',
];

/** What the Archives screen shows until it has an archive. */
export function Welcome(): ReactElement {
  return (
    <>
      <View style={styles.introduction}>
        <View aria-hidden style={styles.illustration}>
          {ITEM_KINDS.map((kind) => (
            <View key={kind} style={[styles.kindTile, TILE_POSITIONS[kind]]}>
              <IconTile icon={KIND_STYLES[kind].icon} tone={KIND_STYLES[kind].tone} size={44} />
            </View>
          ))}
          <BrandTile icon="archive" size={96} />
        </View>
        <AppText role="heading" variant="headline" align="center">
          Add an .olm archive
        </AppText>
        <AppText color="secondary" align="center" style={styles.summary}>
          Move your mail, calendars, contacts and notes out of Outlook for Mac. Nothing is uploaded.
        </AppText>
      </View>
      <Card isPadded>
        <AppText role="heading" variant="strong">
          Export one from Outlook for Mac
        </AppText>
        {EXPORT_STEPS.map((step, index) => (
          <NumberedStep key={step} number={index + 1}>
            {step}
          </NumberedStep>
        ))}
      </Card>
      <AppText variant="caption" color="secondary" align="center">
        Importing the result into Apple Mail takes a Mac.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  illustration: {
    width: 232,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  kindTile: { position: 'absolute' },
  summary: { maxWidth: 340 },
});
