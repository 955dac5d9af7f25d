import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { KIND_STYLES } from '../../constants/itemKinds';
import type { OpenedItem } from '../../services/reader/openItem';
import type { NoteRecord } from '../../types/mailRecords';
import { formatDate, formatDateTime } from '../../utils/format';
import { ItemTitle } from './ItemTitle';

export function NoteDetails({
  record: note,
  folderName,
  body,
}: OpenedItem<NoteRecord>): ReactElement {
  const { createdAt, modifiedAt, categories } = note;
  const { icon, tone } = KIND_STYLES.note;
  const dates = [
    createdAt !== null && `Created ${formatDateTime(createdAt)}`,
    modifiedAt !== null && modifiedAt !== createdAt && `Edited ${formatDate(modifiedAt)}`,
  ].filter(Boolean);
  return (
    <>
      <ItemTitle
        leading={<IconTile icon={icon} tone={tone} size={52} />}
        title={note.title || 'Untitled note'}
        caption={[folderName, ...categories].join(' · ')}
      />
      {dates.length > 0 && (
        <AppText variant="caption" color="secondary">
          {dates.join(' · ')}
        </AppText>
      )}
      {!body && (
        <Card isPadded>
          <AppText color="secondary">This note has no text.</AppText>
        </Card>
      )}
    </>
  );
}
