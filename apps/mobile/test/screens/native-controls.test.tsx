// What a phone needs of a control, and a query by role or label would not notice.
import { Modal, Switch } from 'react-native';

import { fill, press, records, screen } from '../support/app';
import { launchWithRoutine, open, sees } from '../support/routine';

beforeEach(() => launchWithRoutine());

it('names each switch by the one prop that phones read', async () => {
  await open(`/schedules/${records().schedules[0].id}`);
  await open('/settings');
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Reminders',
    'Reminder default',
    'Medicine names',
    'Follow-up',
  ]);
});

it("asks about an edited sheet in that sheet's own modal, as closing two can freeze iOS", async () => {
  const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ instance }) => instance);
  await press('Taken, Semaglutide');
  await fill('Amount', '0.3');
  const [sheet] = modals();
  await press('Close');
  sees('Discard your changes?');
  expect(modals().map((modal) => modal === sheet)).toEqual([true]);
  await press('Discard');
  expect(modals()).toHaveLength(0);
});
