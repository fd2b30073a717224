import { lasting } from './lasting';

const MINUTE_MS = 60_000;

const blank = () => ({
  /** Android's open dialog. */
  dialog: null,
  /** Minutes by which the system's offset for a past date differs from the one that Hermes applies. */
  zoneRulesDiffer: 0,
});

/** Minutes east of UTC in the zone that the picker was given, or else the system's. */
const offsetFor = ({ timeZoneName }, instant: number) =>
  timeZoneName === 'UTC' ? 0 : pickers.zoneRulesDiffer - new Date(instant).getTimezoneOffset();

/** The system's date and time pickers, which take and give instants but show a clock. */
export const pickers = lasting('pickers', () => ({
  ...blank(),
  reset: () => void Object.assign(pickers, blank()),

  /** What a picker with these native props shows, such as "2027-01-04T08:00". */
  shownBy: (props): string =>
    new Date(props.date + offsetFor(props, props.date) * MINUTE_MS).toISOString().slice(0, 16),

  /** It changes only the date or the time, by its mode, and keeps the other. */
  resultOf(props, chosen: string) {
    const shown = pickers.shownBy(props);
    const [date, time] = props.mode === 'date' ? [chosen, shown] : [shown, chosen];
    const clock = Date.parse(`${date.slice(0, 10)}T${time.slice(-5)}Z`);
    const utcOffset = offsetFor(props, clock);
    return { timestamp: clock - utcOffset * MINUTE_MS, utcOffset };
  },
}));

export const dialogModule = (mode: 'date' | 'time') => ({
  open: (options) =>
    new Promise((resolve) => {
      const props = { ...options, mode, date: options.value };
      const close = (result) => {
        pickers.dialog = null;
        resolve(result);
      };
      pickers.dialog = {
        props,
        choose: (chosen: string) =>
          close({ action: `${mode}SetAction`, ...pickers.resultOf(props, chosen) }),
        cancel: () => close({ action: 'dismissedAction' }),
      };
    }),
});
