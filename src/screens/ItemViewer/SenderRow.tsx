import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { MailRecord } from '../../types/mailRecords';
import { formatDate, formatTime } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { getAddressCaption } from './PeopleCard';
import { useViewerActions } from './viewerActions';

function SenderName({ name, caption }: { name: string; caption: string }): ReactElement {
  return (
    <>
      <Avatar name={name} size={44} />
      <View style={styles.fill}>
        <AppText variant="strong" numberOfLines={caption ? 2 : 1}>
          {name || 'No sender'}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
}

export function SenderRow({ mail }: { mail: MailRecord }): ReactElement {
  const { searchPeople } = useViewerActions();
  const hasLargeText = useHasLargeText();
  const author = mail.from[0] ?? mail.sender;
  const senderStyle = [styles.row, !hasLargeText && styles.fill];
  return (
    <View style={!hasLargeText && styles.row}>
      {author ? (
        <Touchable
          aria-label={`From ${getMailboxLabel(author)}`}
          accessibilityHint="Shows their emails and events"
          onPress={() => searchPeople([author])}
          style={senderStyle}
        >
          <SenderName name={getMailboxLabel(author)} caption={getAddressCaption(author)} />
        </Touchable>
      ) : (
        <View style={senderStyle}>
          <SenderName name="" caption="" />
        </View>
      )}
      <View style={hasLargeText ? styles.row : styles.date}>
        <AppText variant="caption" color="secondary">
          {formatDate(mail.date)}
        </AppText>
        <View style={styles.time}>
          {mail.priority === 'high' && <Icon name="alert-circle" tone="red" size={13} />}
          {mail.isFlagged && <Icon name="flag" tone="amber" size={13} />}
          <AppText variant="caption" color="secondary">
            {formatTime(mail.date)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  date: { alignItems: 'flex-end' },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
