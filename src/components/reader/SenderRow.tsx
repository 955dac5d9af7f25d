import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { MailRecord } from '../../types/mailRecords';
import { formatDate, formatDateTime, formatTime } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getAddressCaption } from './addressCaption';
import { useViewerActions } from './viewerActions';

function SentTime({ mail, isStacked }: { mail: MailRecord; isStacked: boolean }): ReactElement {
  return (
    <View style={!isStacked && styles.date}>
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
  );
}

export function SenderRow({ mail }: { mail: MailRecord }): ReactElement {
  const { searchPeople } = useViewerActions();
  const hasLargeText = useHasLargeText();
  const author = mail.from[0] ?? mail.sender;
  const name = author ? getMailboxLabel(author) : '';
  const address = author ? getAddressCaption(author) : '';
  const content = (
    <>
      <Avatar name={name} size={44} />
      <View style={styles.fill}>
        <AppText variant="strong" numberOfLines={address ? 2 : 1}>
          {name || 'No sender'}
        </AppText>
        {address !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {address}
          </AppText>
        )}
        {hasLargeText && <SentTime mail={mail} isStacked />}
      </View>
      {!hasLargeText && <SentTime mail={mail} isStacked={false} />}
    </>
  );
  if (!author) {
    return <View style={styles.row}>{content}</View>;
  }
  const labelParts = [
    `From ${name}`,
    address,
    formatDateTime(mail.date),
    mail.isFlagged && 'flagged',
    mail.priority === 'high' && 'high priority',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Shows their emails and events"
      onPress={() => searchPeople([author])}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  date: { alignItems: 'flex-end' },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
