import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ImportDestination } from '../services/importSteps/importGuides';
import type { ItemKind } from '../types/model';
import type { ItemQuery } from '../types/query';
import type { Mailbox } from '../types/recordParts';
import type { Timestamp } from '../types/time';

export type RouteParams = {
  Archives: undefined;
  ArchiveDetail: { archiveId: number };
  Convert: { archiveId: number };
  Job: { jobId: number };
  JobLog: { jobId: number; severity?: 'skipped' | 'warning' };
  JobReport: { jobId: number };
  ImportSteps: { jobId: number; destination: ImportDestination };
  Browse: { archiveId: number; kind?: ItemKind };
  ItemList: { archiveId: number; folderId: number };
  /**
   * Previous and next move through `query` or `itemIds`. `occurrenceStart` picks one date of a
   * series.
   */
  ItemViewer: {
    itemId: number;
    query?: ItemQuery;
    itemIds?: number[];
    occurrenceStart?: Timestamp;
  };
  /** Without `archiveId` it searches every archive. */
  Search: { archiveId?: number; folderId?: number; people?: Mailbox[] };
  Conversation: { itemId: number };
  Attachments: { archiveId: number };
  CalendarMonth: { archiveId: number; folderId?: number };
  Upgrade: undefined;
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

/** Outside a screen only `navigate`, `goBack` and `dispatch` exist on the result. */
export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
