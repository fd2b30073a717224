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

/** What outlives "Delete all data": questions about this device stay answered. */
export function settingsAfterErasing(settings: Settings): Settings {
  const { acceptedWelcome, acceptedAt, knownZone, exactAlarmsAskedAt } = settings;
  return { ...DEFAULT_SETTINGS, acceptedWelcome, acceptedAt, knownZone, exactAlarmsAskedAt };
}
