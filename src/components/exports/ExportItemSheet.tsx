import type { ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { shareItem, type ItemExportFormat } from '../../services/export/exportItem';
import type { Item, RecordKind } from '../../types/model';
import { Card } from '../Card';
import { Row, type RowProps } from '../Row';
import { Sheet } from '../Sheet';

type FormatLabel = Pick<RowProps, 'title' | 'caption' | 'icon'>;

const CALENDAR_LABEL: FormatLabel = {
  title: 'Calendar file (ICS)',
  caption: 'Opens in calendar apps',
  icon: 'calendar-outline',
};
const CONTACT_LABEL: FormatLabel = {
  title: 'Contact card (VCF)',
  caption: 'Opens in Contacts',
  icon: 'person-outline',
};
const NATIVE_LABELS: Record<RecordKind, FormatLabel> = {
  mail: {
    title: 'Email file (EML)',
    caption: 'Opens in mail apps, with its attachments',
    icon: 'mail-outline',
  },
  event: CALENDAR_LABEL,
  task: CALENDAR_LABEL,
  contact: CONTACT_LABEL,
  group: CONTACT_LABEL,
  note: { title: 'Note (HTML)', caption: 'For Apple Notes', icon: 'document-text-outline' },
};

interface ExportItemSheetProps {
  item: Pick<Item, 'id' | 'kind'> | null;
  onClose: () => void;
}

export function ExportItemSheet({ item, onClose }: ExportItemSheetProps): ReactElement | null {
  const context = useServiceContext();
  const anchor = useShareAnchor();
  if (!item) {
    return null;
  }

  const shareInFormat = async (format: ItemExportFormat): Promise<void> => {
    await shareItem(context, item.id, format, anchor);
    onClose();
  };

  return (
    <Sheet isVisible title="Export item" onClose={onClose}>
      <Card>
        <Row
          {...NATIVE_LABELS[item.kind]}
          trailing={null}
          onPress={() => shareInFormat('native')}
        />
        <Row
          title="PDF"
          caption="To print, file or send"
          icon="print-outline"
          trailing={null}
          onPress={() => shareInFormat('pdf')}
        />
        <Row
          title="Web page"
          caption="One file that opens in any browser"
          icon="globe-outline"
          trailing={null}
          onPress={() => shareInFormat('html')}
        />
      </Card>
    </Sheet>
  );
}
