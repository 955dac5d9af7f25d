import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ContactField, ContactFieldType } from '../../formats/description/contactFields';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { copyText, openUrl, useViewerActions } from './viewerActions';

const FIELD_ICONS: Record<ContactFieldType, IconName> = {
  phone: 'call-outline',
  email: 'mail-outline',
  address: 'location-outline',
  web: 'globe-outline',
  messaging: 'chatbubble-outline',
  date: 'gift-outline',
  other: 'information-circle-outline',
};

export function ContactFieldRow({ type, label, value, url }: ContactField): ReactElement {
  const { showLink } = useViewerActions();
  const { textSecondary } = useTheme();
  const content = (
    <>
      <Icon name={FIELD_ICONS[type]} tone="green" size={22} />
      <View style={styles.text}>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="row" color={url ? 'blue' : 'primary'}>
          {value}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {url ? (
        <Touchable
          role="link"
          aria-label={`${label}, ${value}`}
          onPress={() => (type === 'web' ? showLink(url) : openUrl(url))}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <IconButton
        icon="copy-outline"
        label={`Copy ${value}`}
        size={18}
        color={textSecondary}
        onPress={() => copyText(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
