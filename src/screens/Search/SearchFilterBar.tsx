import type { ReactElement } from 'react';
import { DatePill } from '../../components/filters/DatePill';
import { OptionSheet } from '../../components/filters/OptionSheet';
import { SheetPill } from '../../components/filters/SheetPill';
import { FolderPickerSheet } from '../../components/folders/FolderPickerSheet';
import { Pill, PillBar } from '../../components/Pill';
import { KIND_STYLES } from '../../constants/itemKinds';
import { getPersonKey } from '../../services/search/personKey';
import { ITEM_KINDS, type Archive, type ItemKind } from '../../types/model';
import { formatCount } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { ArchiveSheet } from './ArchiveSheet';
import { PeopleSheet } from './PeopleSheet';
import { togglePerson, type SearchFilters } from './searchFilters';

const KIND_OPTIONS = [
  { value: null, title: 'Everything', icon: 'apps' as const },
  ...ITEM_KINDS.map((kind) => {
    const { countLabel, icon, tone } = KIND_STYLES[kind];
    return { value: kind, title: countLabel, icon, tone };
  }),
];

interface SearchFilterBarProps {
  filters: SearchFilters;
  /** The archives to choose from. Fewer than two hide the choice. */
  archives: Archive[];
  folderLabels: Map<number, string>;
  onChange: (filters: SearchFilters) => void;
}

function describeFolders(folderIds: number[], folderLabels: Map<number, string>): string {
  const names = folderIds.map((folderId) => folderLabels.get(folderId));
  return (names.length === 1 && names[0]) || formatCount(names.length, 'folder');
}

export function SearchFilterBar({
  filters,
  archives,
  folderLabels,
  onChange,
}: SearchFilterBarProps): ReactElement {
  const { archiveId, kind, folderIds, dateRange, people } = filters;
  const changeFilters = (changes: Partial<SearchFilters>): void =>
    onChange({ ...filters, ...changes });
  return (
    <PillBar>
      {people.map((person) => (
        <Pill
          key={getPersonKey(person)}
          label={getMailboxLabel(person)}
          accessibilityLabel={`Remove ${getMailboxLabel(person)}`}
          isSelected
          trailingIcon="close"
          onPress={() => changeFilters({ people: togglePerson(people, person) })}
        />
      ))}
      <SheetPill
        name={people.length === 0 ? 'People' : 'Add person'}
        trailingIcon={people.length === 0 ? 'chevron-down' : 'add'}
        renderSheet={(sheetProps) => (
          <PeopleSheet
            {...sheetProps}
            archiveId={archiveId}
            people={people}
            onChange={(chosenPeople) => changeFilters({ people: chosenPeople })}
          />
        )}
      />
      {archives.length > 1 && (
        <SheetPill
          name="Archive"
          value={archives.find(({ id }) => id === archiveId)?.displayName}
          renderSheet={(sheetProps) => (
            <ArchiveSheet
              {...sheetProps}
              archives={archives}
              filters={filters}
              onChange={onChange}
            />
          )}
        />
      )}
      {archiveId !== undefined && (
        <SheetPill
          name="Folder"
          value={folderIds && describeFolders(folderIds, folderLabels)}
          renderSheet={(sheetProps) => (
            <FolderPickerSheet
              {...sheetProps}
              archiveId={archiveId}
              selectedFolderIds={folderIds}
              onChange={(chosenIds) => changeFilters({ folderIds: chosenIds })}
            />
          )}
        />
      )}
      <DatePill
        archiveId={archiveId}
        value={dateRange}
        onChange={(chosenRange) => changeFilters({ dateRange: chosenRange })}
      />
      <SheetPill
        name="Type"
        value={kind && KIND_STYLES[kind].countLabel}
        renderSheet={(sheetProps) => (
          <OptionSheet<ItemKind | null>
            {...sheetProps}
            title="Type"
            options={KIND_OPTIONS}
            selectedValue={kind}
            onChange={(chosenKind) => changeFilters({ kind: chosenKind })}
          />
        )}
      />
    </PillBar>
  );
}
