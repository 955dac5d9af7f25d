import type { ReactElement } from 'react';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findArchiveDetails } from '../../services/archives/archiveQueries';
import type { ServiceContext } from '../../services/serviceContext';
import type { DateRange } from '../../types/time';
import { DateRangeSheet } from '../dates/DateRangeSheet';
import { describeDateRange } from '../dates/describeDateRange';
import { getOverviewRange } from '../dates/overviewRange';
import { SheetPill } from './SheetPill';

interface DatePillProps {
  /** The archive whose years are offered. Absent for every archive. */
  archiveId?: number;
  value: DateRange | null;
  onChange: (value: DateRange | null) => void;
}

function findArchiveSpan(context: ServiceContext, archiveId?: number): DateRange | null {
  const details = archiveId === undefined ? null : findArchiveDetails(context, archiveId);
  return details && getOverviewRange(details.overview);
}

export function DatePill({ archiveId, value, onChange }: DatePillProps): ReactElement {
  const span = useServiceQuery(findArchiveSpan, [archiveId]);
  return (
    <SheetPill
      name="Date"
      value={value && describeDateRange(value)}
      renderSheet={(sheetProps) => (
        <DateRangeSheet {...sheetProps} value={value} span={span} onChange={onChange} />
      )}
    />
  );
}
