import type { ReactElement } from 'react';
import { OptionSheet } from '../../components/filters/OptionSheet';
import type { SheetProps } from '../../components/Sheet';
import type { Archive } from '../../types/model';
import type { SearchFilters } from './searchFilters';

interface ArchiveSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'message'> {
  archives: Archive[];
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function ArchiveSheet({
  archives,
  filters,
  onChange,
  ...sheetProps
}: ArchiveSheetProps): ReactElement {
  return (
    <OptionSheet<number | undefined>
      {...sheetProps}
      title="Archive"
      options={[
        { value: undefined, title: 'All archives' },
        ...archives.map(({ id, displayName }) => ({ value: id, title: displayName })),
      ]}
      selectedValue={filters.archiveId}
      onChange={(archiveId) => onChange({ ...filters, archiveId, folderIds: null })}
    />
  );
}
