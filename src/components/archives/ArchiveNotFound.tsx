import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { getCodeMessage } from '../../services/errorMessages';
import { Screen } from '../Screen';
import { StateView } from '../StateView';

/** Replaces a screen whose archive was deleted while the screen was open. */
export function ArchiveNotFound(): ReactElement {
  const navigation = useAppNavigation();
  const { title, advice } = getCodeMessage('archiveNotFound');
  return (
    <Screen isScrollable={false}>
      <StateView
        icon="archive"
        tone="neutral"
        title={title}
        message={advice}
        action={{ label: 'Back to Archives', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
