import { fireEvent } from 'expo-router/testing-library';

import { control, records, screen, wait } from '../support/app';
import { launchWithRoutine, open, sees, take } from '../support/routine';

async function tap(name, timestamp, pageY = 700) {
  fireEvent.press(control(name), { nativeEvent: { pageX: 200, pageY, timestamp } });
  await wait();
}

beforeEach(async () => {
  await launchWithRoutine();
  await take();
  await open(`/doses/${records().doses[0].id}`);
});

it('ignores a second tap on whatever has appeared under the finger', async () => {
  await tap('Delete', 10_000);
  await tap('Delete', 10_200, 704);
  sees('Delete this dose?');
  await tap('Delete', 11_000);
  await tap('Undo', 11_200);
  expect(records().doses).toEqual([]);
});

it('takes a quick tap elsewhere', async () => {
  await tap('Delete', 20_000);
  await tap('Cancel', 20_200, 760);
  expect(screen.queryByText('Delete this dose?')).toBeNull();
});
