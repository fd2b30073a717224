import { accept, type Command } from '../change';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';

export const changeSettings =
  (fields: Partial<Settings>): Command =>
  ({ settings }) =>
    accept({ settings: { ...settings, ...fields } });

export const acceptWelcome =
  (knownZone: string): Command =>
  (records, context) => {
    const acceptedAt = context.now.toISOString();
    return changeSettings({ acceptedWelcome: true, acceptedAt, knownZone })(records, context);
  };

/** What outlives "Delete all data": the welcome stays accepted. */
export function settingsAfterErasing({ acceptedWelcome, acceptedAt, knownZone }: Settings) {
  return { ...DEFAULT_SETTINGS, acceptedWelcome, acceptedAt, knownZone };
}
