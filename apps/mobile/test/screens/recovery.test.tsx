import { changeSettings } from '@treatment-log/domain';

import { control, press, records, restart, screen, wait } from '../support/app';
import { disk, files } from '../support/doubles';
import {
  deleteAllData,
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  open,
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
    expectRows(/Due/, /Taken 09:00/);
    expect(records()).toMatchObject({ treatments, schedules });
    expect(stock()).toBe(8);
    expect(disk.values.get(page)).toBe('[{"id":');
  });

  it('can be dismissed', async () => {
    disk.values.delete(disk.keysOf('doses')[0]);
    await restart();
    await press('Dismiss, Some stored records');
    lacks(DAMAGED);
  });

  it('is named when an export is made, and in the file', async () => {
    disk.values.delete(disk.keysOf('doses')[0]);
    await restart({ url: '/settings' });
    await press('Export');
    sees('This export lacks records that could not be read: 1 dose.');
    expect(JSON.parse(files.shared[0].text).lacks).toEqual(['doses']);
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

describe('storage that cannot be read', () => {
  beforeEach(async () => {
    await launchWithRoutine();
    await given(changeSettings({ unitSystem: 'imperial' }));
  });

  it.each([
    ['reached', () => (disk.unreachable = true)],
    ['read', () => (disk.unreadable = new Set(disk.values.keys()))],
  ])('changes nothing while it cannot be %s, and opens on another try', async (_, fail) => {
    const { steps } = disk;
    fail();
    await restart();
    sees('Storage is not available');
    lacks('Delete all data');
    Object.assign(disk, { unreachable: false, unreadable: new Set() });
    await press('Try again');
    expectRows(/Due/);
    expect([records().settings.unitSystem, disk.steps]).toEqual(['imperial', steps]);
  });

  it('can be erased once another try has failed too', async () => {
    disk.unreadable = new Set(disk.values.keys());
    files.kept.clear();
    await restart();
    await press('Try again');
    sees(/^Storage still cannot be read/);
    disk.unreadable.clear();
    await deleteAllData();
    sees('I am 18 or older');
    expect(disk.keysOf('treatments')).toEqual([]);
  });
});

describe('a slow save', () => {
  it('shows that it is at work only once the wait can be felt', async () => {
    await launchWithRoutine();
    const release = disk.holdWrites();
    await take();
    expect(control('Save')).not.toBeBusy();
    await wait(300);
    expect(control('Save')).toBeBusy();
    release();
    await wait();
  });

  it('is reported on Today if it fails after its page was left', async () => {
    await launchWithRoutine();
    await take();
    await press('Log one-off dose');
    const release = disk.holdWrites();
    await press('Save');
    await press('Back');
    disk.failAt(1);
    release();
    await wait();
    sees(/^A change that was waiting for storage could not be saved/);
  });
});

describe('a save that hangs', () => {
  const WAITING = /^A change is still waiting/;
  let release;
  beforeEach(async () => {
    await launchWithRoutine();
    release = disk.holdWrites();
    await take();
    await wait(8000);
    sees(/^Storage has not answered/);
  });

  it('cannot be sent twice, and closes its sheet when storage answers', async () => {
    await press('Save');
    release();
    await wait();
    lacks(/^Storage has not answered|^Already logged/);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect([records().doses.length, stock()]).toEqual([1, 9]);
  });

  it('lets the user leave, and Today says so until it lands', async () => {
    await press('Close');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    sees(WAITING);
    release();
    await wait();
    lacks(WAITING);
    expect(stock()).toBe(9);
  });

  it('is reported on Today if it fails after the user has left', async () => {
    await press('Close');
    disk.failAt(1);
    release();
    await wait();
    sees(/^A change that was waiting for storage could not be saved/);
    expectRows(/Due/);
  });
});

describe('with storage full', () => {
  beforeEach(async () => {
    await launchWithRoutine();
    disk.capacity = disk.used();
  });

  it('a dose is refused, naming the cause', async () => {
    await take();
    sees(/^Could not save, so nothing was changed. Storage is full/);
  });

  it('an export takes the room of the second copy, and is noted', async () => {
    // The two share one disk.
    Object.defineProperty(files, 'full', { configurable: true, get: () => files.kept.size > 0 });
    await open('/settings');
    await press('Export');
    Object.defineProperty(files, 'full', { value: false, writable: true });
    expect(files.shared).toHaveLength(1);
    sees(/^Last shared/);
  });
});

describe('the line about exports', () => {
  const LINE = /^No export shared in 60 days/;

  async function expectItFrom(dayBefore, day) {
    await restart({ at: `${dayBefore}T09:00` });
    lacks(LINE);
    await restart({ at: `${day}T09:00` });
    sees(LINE);
  }

  beforeEach(() => launchWithRoutine());

  it('comes after 60 days, and again 60 days after a dismissal or an export', async () => {
    await expectItFrom('2027-03-04', '2027-03-05');
    await press('Dismiss, No export');
    await expectItFrom('2027-05-03', '2027-05-04');
    await press('No export shared');
    await press('Export');
    await expectItFrom('2027-07-02', '2027-07-03');
  });

  it('is not kept away by an export made while the clock was ahead', async () => {
    await given(changeSettings({ lastExportAt: '2028-01-04T09:00:00.000Z' }));
    await expectItFrom('2027-03-04', '2027-03-05');
  });
});
