import type { ReactElement } from 'react';
import { KIND_STYLES } from '../../constants/itemKinds';
import { describeRecord } from '../../formats/description/describeRecord';
import type { OpenedItem } from '../../services/reader/openItem';
import { IconTile } from '../IconTile';
import { FieldCard } from './FieldCard';
import { ItemTitle } from './ItemTitle';
import { NotesSection } from './NotesSection';

/** Shows a task or a contact group. */
export function GenericDetails({ record, folderName }: OpenedItem): ReactElement {
  const { title, fields, body } = describeRecord(record);
  const { icon, tone } = KIND_STYLES[record.kind];
  return (
    <>
      <ItemTitle
        leading={<IconTile icon={icon} tone={tone} size={52} />}
        title={title}
        caption={folderName}
      />
      <FieldCard fields={fields} />
      <NotesSection text={body.content} />
    </>
  );
}
