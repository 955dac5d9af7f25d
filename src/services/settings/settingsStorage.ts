import type { KeyValueStore } from '../../types/platform';
import type { Settings } from '../../types/settings';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  emlNaming: 'dateSubjectId',
  outputLocation: null,
  isSystemSearchEnabled: false,
  appearance: 'system',
  convertChoices: {
    outputs: ['mbox', 'ics', 'vcf', 'notesHtml'],
    expandRecurrence: false,
    keepsInvitees: false,
    includesInlineImages: true,
  },
};

export async function loadSettings(settingsStore: KeyValueStore): Promise<Settings> {
  const json = await settingsStore.getValue(SETTINGS_KEY);
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
}

export async function saveSettings(
  settingsStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  await settingsStore.setValue(SETTINGS_KEY, JSON.stringify(settings));
}
