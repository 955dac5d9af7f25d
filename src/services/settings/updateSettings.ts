import type { Settings } from '../../types/settings';
import type { ServiceContext } from '../serviceContext';
import { saveSettings } from './settingsStorage';

/** Applies `changes` at once, and reverts them if they cannot be stored. */
export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = context.store.getState().settings;
  const settings = { ...previousSettings, ...changes };
  context.store.setState({ settings });
  try {
    await saveSettings(context.settingsStore, settings);
  } catch (error) {
    // A later update has stored these changes together with its own.
    if (context.store.getState().settings === settings) {
      context.store.setState({ settings: previousSettings });
    }
    throw error;
  }
}
