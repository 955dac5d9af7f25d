import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/itemKinds';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ContactField } from '../../formats/description/contactFields';
import type { PressHandler } from '../../hooks/useAsyncPress';
import type { ContactRecord } from '../../types/contactRecords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { openUrl, useViewerActions } from './viewerActions';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Null disables the tile. */
  onPress: PressHandler | null;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.tile, { backgroundColor: theme.card, borderColor: theme.border }]}
    >
      <Icon name={icon} tone="blue" size={22} />
      <AppText variant="badge" color="blue" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ContactActions({
  contact,
  fields,
}: {
  contact: ContactRecord;
  fields: ContactField[];
}): ReactElement {
  const { searchPeople } = useViewerActions();
  const { displayName: name, emails } = contact;
  const phoneUrl = fields.find(
    ({ type, label, url }) => type === 'phone' && url && !/fax/i.test(label),
  )?.url;
  const mailUrl = fields.find(({ type, url }) => type === 'email' && url)?.url;
  const identities =
    emails.length > 0
      ? emails.map(({ value }) => ({ name, address: value }))
      : [{ name, address: '' }];
  return (
    <View style={styles.row}>
      <ActionTile icon="call" label="Call" onPress={phoneUrl ? () => openUrl(phoneUrl) : null} />
      <ActionTile icon="mail" label="Write" onPress={mailUrl ? () => openUrl(mailUrl) : null} />
      <ActionTile icon="search" label="Find emails" onPress={() => searchPeople(identities)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
