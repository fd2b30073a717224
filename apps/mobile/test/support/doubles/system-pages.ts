import { lasting } from './lasting';

const EXACT_ALARMS = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

const blank = () => ({
  /** Android 13, the last that allows exact alarms unasked. */
  androidVersion: 33,
  exactAlarmsAllowed: true,
  /** `app` for the app's own settings page, or else an Android intent's action and data. */
  opened: [] as string[],
  /** Some makers leave the page for exact alarms out. */
  lacksAlarmsPage: false,
});

export const systemPages = lasting('systemPages', () => ({
  ...blank(),
  reset: () => void Object.assign(systemPages, blank()),
  runAndroid14() {
    Object.assign(systemPages, { androidVersion: 34, exactAlarmsAllowed: false });
  },
}));

export const linkingOverrides = {
  openSettings: async () => void systemPages.opened.push('app'),
};

export const intentLauncherModule = {
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: EXACT_ALARMS,
  },
  /** The user allows exact alarms on the page, and comes back. */
  async startActivityAsync(action: string, { data }) {
    if (process.env.EXPO_OS !== 'android') throw new Error('IntentLauncher is not available.');
    if (action === EXACT_ALARMS && systemPages.lacksAlarmsPage) {
      throw new Error('No Activity found to handle Intent');
    }
    systemPages.opened.push(`${action} ${data}`);
    systemPages.exactAlarmsAllowed = true;
    return { resultCode: 0 };
  },
};
