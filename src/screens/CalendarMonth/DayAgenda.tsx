import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildDayNumber } from '../../calendar/localDays';
import { ListHeading } from '../../components/items/ListHeading';
import type { ReadingPane } from '../../components/reader/useReadingPane';
import type { AgendaEntry } from '../../services/calendar/calendarQueries';
import type { Folder } from '../../types/model';
import { formatPattern } from '../../utils/format';
import { AgendaRow } from './AgendaRow';

interface DayAgendaProps {
  date: Date;
  entries: AgendaEntry[];
  /** Rows name their calendar when there are several. */
  calendars: Folder[];
  pane: ReadingPane;
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState: ReactElement;
}

export function DayAgenda({
  date,
  entries,
  calendars,
  pane,
  header,
  emptyState,
}: DayAgendaProps): ReactElement {
  const insets = useSafeAreaInsets();
  const day = buildDayNumber(date.getFullYear(), date.getMonth() + 1, date.getDate());

  function renderRow({ item: entry }: { item: AgendaEntry }): ReactElement {
    const { itemId, folderId } = entry.event;
    const calendar = calendars.find(({ id }) => id === folderId);
    return (
      <AgendaRow
        entry={entry}
        day={day}
        calendarName={calendars.length > 1 ? calendar?.name : undefined}
        isCurrent={itemId === pane.shownItem?.itemId}
        onPress={() => pane.showItem(itemId)}
      />
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderRow}
      keyExtractor={({ event, times }) => `${event.itemId}/${times.start}`}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          {header}
          <ListHeading title={formatPattern(date, 'EEEE, PP')} />
        </>
      }
      ListEmptyComponent={emptyState}
    />
  );
}
