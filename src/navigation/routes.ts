import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ItemKind } from '../types/model';
import type { ItemQuery } from '../types/query';
import type { Mailbox } from '../types/recordParts';

export type RouteParams = {
  Archives: undefined;
  ArchiveDetail: { archiveId: number };
  Convert: { archiveId: number };
  Job: { jobId: number };
  JobLog: { jobId: number };
  JobReport: { jobId: number };
  ImportSteps: { jobId: number; destinationId: string };
  Browse: { archiveId: number; kind?: ItemKind };
  ItemList: { archiveId: number; folderId: number };
  /** `query` is the list that previous and next move through. */
  ItemViewer: { itemId: number; query?: ItemQuery };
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
