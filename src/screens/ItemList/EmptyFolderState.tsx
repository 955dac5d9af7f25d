import type { ReactElement } from 'react';
import { StateView } from '../../components/StateView';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import { useAppNavigation } from '../../navigation/routes';
import type { Folder } from '../../types/model';
import type { ListFilters } from './ItemListFilters';

const FILTER_STATES = {
  unread: { icon: 'mail-open', title: 'Nothing unread' },
  flagged: { icon: 'flag', title: 'Nothing flagged' },
  attachments: { icon: 'attach', title: 'No attachments' },
  dateRange: { icon: 'calendar', title: 'Nothing on these dates' },
} as const;

interface EmptyFolderStateProps {
  folder: Folder;
  filters: ListFilters;
  onShowAll: () => void;
}

export function EmptyFolderState({
  folder,
  filters: { flag, dateRange },
  onShowAll,
}: EmptyFolderStateProps): ReactElement {
  const navigation = useAppNavigation();
  const { icon, itemKind } = FOLDER_STYLES[folder.kind];
  const { tone, noun } = KIND_STYLES[itemKind];

  if (flag || dateRange) {
    return (
      <StateView
        {...FILTER_STATES[flag ?? 'dateRange']}
        tone={tone}
        message={`No ${noun} in this folder matches the filter.`}
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  if (folder.kind === 'tasks') {
    const { archiveId } = folder;
    return (
      <StateView
        icon={icon}
        tone={tone}
        title="Tasks come with the calendar"
        message="Convert the calendar to get these tasks as a file for your to-do app."
        action={{ label: 'Convert', onPress: () => navigation.navigate('Convert', { archiveId }) }}
      />
    );
  }
  return (
    <StateView
      icon={icon}
      tone={tone}
      title={`No ${noun}s here`}
      message={`This folder had no ${noun}s of its own when it was exported from Outlook.`}
      action={{ label: 'Choose another folder', onPress: () => navigation.goBack() }}
    />
  );
}
