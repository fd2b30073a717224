// With one kind of record lost, the others point to records that are not there.
import { readBackup, replaceRecords } from '@treatment-log/domain';

import { buildHistory } from '../../bench/history';
import { choose, launch, press, records, restart } from '../support/app';
import { disk, files } from '../support/doubles';
import { backToToday, given, lacks, open, sees } from '../support/routine';

const CRASHED = 'Something went wrong';

it.each(['treatments', 'schedules', 'doses', 'supplies', 'adjustments'])(
  'with a character changed among the stored %s, the screens open and an export imports',
  async (kind) => {
    await launch();
    await given(replaceRecords(buildHistory(2, new Date())));
    const { treatments, schedules, doses, supplies } = records();
    const [page] = disk.keysOf(kind);
    disk.values.set(page, disk.values.get(page).replace(/"(?=[^"]*$)/, 'x"'));
    files.kept.clear();

    await restart();
    sees(/^Some stored records could not be read/);
    await press('Log', 'tab');
    await choose('Doses');
    await press('Progress', 'tab');
    lacks(CRASHED);
    for (const href of [
      '/treatments',
      `/treatments/${treatments[0].id}`,
      `/schedules/${schedules[0].id}`,
      `/doses/${doses[0].id}`,
      '/doses/gaps',
      `/supplies/${supplies[0].id}`,
    ]) {
      await open(href);
      lacks(CRASHED);
      await backToToday();
    }

    await open('/settings');
    await press('Export');
    expect(readBackup(files.shared[0].text)).toMatchObject({ lacks: [kind] });
  },
);
