import { useState, type ReactElement } from 'react';
import { DateRangeSheet } from '../../components/dates/DateRangeSheet';
import { describeDateRange } from '../../components/dates/describeDateRange';
import { FolderPickerSheet } from '../../components/folders/FolderPickerSheet';
import { Pill, PillBar } from '../../components/Pill';
import { KIND_STYLES } from '../../constants/itemKinds';
import { getPersonKey } from '../../services/search/personKey';
import { ITEM_KINDS, type Archive, type ItemKind } from '../../types/model';
import { formatCount } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { OptionSheet } from './OptionSheet';
import { PeopleSheet } from './PeopleSheet';
import { togglePerson, type SearchFilters } from './searchFilters';

type SheetName = 'Archive' | 'Type' | 'Folder' | 'Date' | 'People';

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
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const update = (changes: Partial<SearchFilters>): void => onChange({ ...filters, ...changes });
  const getSheetProps = (name: SheetName): { isVisible: boolean; onClose: () => void } => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function renderPill(name: SheetName, value?: string | null): ReactElement {
    return (
      <Pill
        label={value ?? name}
        accessibilityLabel={value ? `${name}: ${value}` : name}
        isSelected={Boolean(value)}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet(name)}
      />
    );
  }

  return (
    <>
      <PillBar>
        {people.map((person) => (
          <Pill
            key={getPersonKey(person)}
            label={getMailboxLabel(person)}
            accessibilityLabel={`Remove ${getMailboxLabel(person)}`}
            isSelected
            trailingIcon="close"
            onPress={() => update({ people: togglePerson(people, person) })}
          />
        ))}
        {people.length === 0 ? (
          renderPill('People')
        ) : (
          <Pill
            label="Add person"
            isSelected={false}
            trailingIcon="add"
            onPress={() => setOpenSheet('People')}
          />
        )}
        {archives.length > 1 &&
          renderPill('Archive', archives.find(({ id }) => id === archiveId)?.displayName)}
        {archiveId !== undefined &&
          renderPill('Folder', folderIds && describeFolders(folderIds, folderLabels))}
        {renderPill('Type', kind && KIND_STYLES[kind].countLabel)}
        {renderPill('Date', dateRange && describeDateRange(dateRange))}
      </PillBar>
      <PeopleSheet
        {...getSheetProps('People')}
        archiveId={archiveId}
        people={people}
        onChange={(chosenPeople) => update({ people: chosenPeople })}
      />
      <OptionSheet<number | undefined>
        {...getSheetProps('Archive')}
        title="Archive"
        options={[
          { value: undefined, title: 'All archives' },
          ...archives.map(({ id, displayName }) => ({ value: id, title: displayName })),
        ]}
        selectedValue={archiveId}
        onChange={(chosenId) => update({ archiveId: chosenId, folderIds: null })}
      />
      {archiveId !== undefined && (
        <FolderPickerSheet
          {...getSheetProps('Folder')}
          archiveId={archiveId}
          selectedFolderIds={folderIds}
          onChange={(chosenIds) => update({ folderIds: chosenIds })}
        />
      )}
      <OptionSheet<ItemKind | null>
        {...getSheetProps('Type')}
        title="Type"
        options={KIND_OPTIONS}
        selectedValue={kind}
        onChange={(chosenKind) => update({ kind: chosenKind })}
      />
      <DateRangeSheet
        {...getSheetProps('Date')}
        value={dateRange}
        onChange={(chosenRange) => update({ dateRange: chosenRange })}
      />
    </>
  );
}
