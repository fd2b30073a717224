import { lasting } from './lasting';

const blank = () => ({
  /** `app` for the app's own settings page, or else an Android intent's action. */
  opened: [] as string[],
  /** This phone has no page for any intent. */
  lacksIntents: false,
});

export const systemPages = lasting('systemPages', () => ({
  ...blank(),
  reset: () => void Object.assign(systemPages, blank()),
}));

export const linkingOverrides = {
  openSettings: async () => void systemPages.opened.push('app'),
  async sendIntent(action: string) {
    if (systemPages.lacksIntents) throw new Error(`Could not launch Intent with action ${action}.`);
    systemPages.opened.push(action);
  },
};
