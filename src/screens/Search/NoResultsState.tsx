import type { ReactElement } from 'react';
import { StateView } from '../../components/StateView';

interface NoResultsStateProps {
  isIndexComplete: boolean;
  /** Absent when no filter is set. */
  onClearFilters?: () => void;
}

export function NoResultsState({
  isIndexComplete,
  onClearFilters,
}: NoResultsStateProps): ReactElement {
  const advice = onClearFilters
    ? 'Try fewer words, or search without the filters.'
    : 'Check the spelling, or try fewer words.';
  return (
    <StateView
      icon="search"
      tone="neutral"
      title={isIndexComplete ? 'No results' : 'No results yet'}
      message={isIndexComplete ? advice : 'Matches will appear here as more items are indexed.'}
      action={onClearFilters && { label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}
