import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { listAddressHeaders, listMailDetails } from '../../formats/description/describeRecord';
import { getItemTitle } from '../../formats/description/itemTitle';
import type { OpenedItem } from '../../services/reader/openItem';
import type { MailRecord } from '../../types/mailRecords';
import { formatNumber } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { AttachmentStrip } from './AttachmentStrip';
import { ConversationButton } from './ConversationButton';
import { FieldCard } from './FieldCard';
import { ItemTitle } from './ItemTitle';
import { PeopleCard } from './PeopleCard';
import { SenderRow } from './SenderRow';

function summarizeRecipients({ to, cc, bcc }: MailRecord): string {
  const [firstRecipient, ...otherRecipients] = [...to, ...cc, ...bcc];
  if (!firstRecipient) {
    return 'Details';
  }
  const remainder =
    otherRecipients.length > 0 ? ` and ${formatNumber(otherRecipients.length)} more` : '';
  return `To ${getMailboxLabel(firstRecipient)}${remainder}`;
}

export function MailDetails({
  item,
  record: mail,
  folderName,
  body,
}: OpenedItem<MailRecord>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const recipientSummary = summarizeRecipients(mail);
  const people = listAddressHeaders(mail).flatMap((header) =>
    header.people.map((person) => ({ person, headerLabel: header.label })),
  );
  return (
    <>
      <ItemTitle title={getItemTitle('mail', mail.subject)} />
      <View style={styles.addresses}>
        <SenderRow mail={mail} />
        <View style={styles.summaryRow}>
          <Touchable
            aria-label={`${recipientSummary}, all headers`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}
          >
            <AppText variant="label" color="secondary" numberOfLines={1} style={styles.summaryText}>
              {recipientSummary}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
          </Touchable>
          <ConversationButton itemId={item.id} />
        </View>
      </View>
      {isExpanded && people.length > 0 && <PeopleCard entries={people} />}
      {isExpanded && (
        <FieldCard fields={[{ label: 'Folder', value: folderName }, ...listMailDetails(mail)]} />
      )}
      <AttachmentStrip
        itemId={item.id}
        attachments={mail.attachments}
        hiddenAttachments={isExpanded ? undefined : body?.embeddedAttachments}
      />
      {mail.isPreviewOnly && (
        <Notice
          severity="warning"
          title="Only the beginning of this email is in the archive"
          detail="Let Outlook finish syncing, then export it again to get the rest."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The summary's touch target already holds the space around its text.
  addresses: { marginBottom: -SPACING.sm },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  summaryText: { flexShrink: 1, fontWeight: '400' },
});
