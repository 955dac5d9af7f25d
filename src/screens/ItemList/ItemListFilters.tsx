import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePill } from '../../components/filters/DatePill';
import { Pill, PillBar } from '../../components/Pill';
import { SPACING } from '../../constants/layout';
import type { Folder, FolderKind } from '../../types/model';
import type { ItemFlag, ItemQuery } from '../../types/query';

export type ListFilters = Pick<ItemQuery, 'flag' | 'dateRange'>;

const FLAG_OPTIONS: { flag?: ItemFlag; label: string; folderKinds: FolderKind[] }[] = [
  { label: 'All', folderKinds: ['mail', 'calendar'] },
  { flag: 'unread', label: 'Unread', folderKinds: ['mail'] },
  { flag: 'flagged', label: 'Flagged', folderKinds: ['mail'] },
  { flag: 'attachments', label: 'Attachments', folderKinds: ['mail', 'calendar'] },
];

interface ItemListFiltersProps {
  folder: Folder;
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

/** Only mail folders and calendars have filters. */
export function ItemListFilters({ folder, filters, onChange }: ItemListFiltersProps): ReactElement {
  const options = FLAG_OPTIONS.filter(({ folderKinds }) => folderKinds.includes(folder.kind));
  if (options.length === 0) {
    return <View style={styles.filters} />;
  }
  return (
    <View style={styles.filters}>
      <PillBar>
        <DatePill
          archiveId={folder.archiveId}
          value={filters.dateRange ?? null}
          onChange={(dateRange) => onChange({ ...filters, dateRange: dateRange ?? undefined })}
        />
        {options.map(({ flag, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={flag === filters.flag}
            onPress={() => onChange({ ...filters, flag })}
          />
        ))}
      </PillBar>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.xs },
});
