import type { OutputFormat } from './job';
import type { OutputLocation } from './platform';

export type EmlNaming = 'dateSubjectId' | 'dateSenderSubjectId' | 'subjectDateId';

export type Appearance = 'system' | 'light' | 'dark';

/** The choices that Convert starts from. */
export interface ConvertChoices {
  outputs: OutputFormat[];
  expandRecurrence: boolean;
  keepsInvitees: boolean;
  includesInlineImages: boolean;
}

export interface Settings {
  emlNaming: EmlNaming;
  /** Null means the app's exports directory. */
  outputLocation: OutputLocation | null;
  isSystemSearchEnabled: boolean;
  appearance: Appearance;
  convertChoices: ConvertChoices;
}
