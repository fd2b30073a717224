import { changeSettings } from '@treatment-log/domain';

import { fill, press, records, restart, screen, wait } from '../support/app';
import { disk, files, notifications } from '../support/doubles';
import {
  deleteAllData,
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  sees,
  stock,
  take,
} from '../support/routine';

const DAMAGED = /^Some stored records could not be read \(doses\)/;

describe('a damaged page of doses with no second copy', () => {
  beforeEach(async () => {
    await launchWithRoutine({ schedule: { times: ['07:00', '08:00'] } });
    await take('07:00');
    files.kept.clear();
  });

  it('is noted on Today, and a new dose and a restart lose nothing else', async () => {
    const { treatments, schedules } = records();
    const [page] = disk.keysOf('doses');
    disk.values.set(page, '[{"id":');
    await restart();
    sees(DAMAGED);
    await take();
    await restart();
    sees(DAMAGED);
    expectRows(/07:00.*Due/, /08:00.*Taken 09:00/);
    expect(records()).toMatchObject({ treatments, schedules });
    expect(stock()).toBe(8);
    expect(disk.values.get(page)).toBe('[{"id":');
  });

  it('returns once it can be read, without doubling a dose recorded again', async () => {
    disk.unreadable.add(disk.keysOf('doses')[0]);
    await restart({ at: '2027-01-04T09:10' });
    await take('07:00');
    await take();
    disk.unreadable.clear();
    await restart();
    lacks(DAMAGED);
    expect([records().doses.length, stock()]).toEqual([2, 8]);
  });
});

it('changes nothing while storage cannot be reached, and opens on another try', async () => {
  await launchWithRoutine();
  disk.unreachable = true;
  await restart();
  sees('Storage is not available');
  disk.unreachable = false;
  await press('Try again');
  expectRows(/08:00.*Due/);
});
