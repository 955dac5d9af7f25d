import type { ReactElement } from 'react';
import { KIND_STYLES } from '../../constants/itemKinds';
import { getItemTitle } from '../../formats/description/itemTitle';
import type { OpenedItem } from '../../services/reader/openItem';
import type { NoteRecord } from '../../types/mailRecords';
import { formatDate, formatDateTime } from '../../utils/format';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ItemTitle } from './ItemTitle';

export function NoteDetails({ record: note, folderName }: OpenedItem<NoteRecord>): ReactElement {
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
        title={getItemTitle('note', note.title)}
        caption={[folderName, ...categories].join(' · ')}
      />
      {dates.length > 0 && (
        <AppText variant="caption" color="secondary">
          {dates.join(' · ')}
        </AppText>
      )}
    </>
  );
}
