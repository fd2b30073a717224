import { writeBackup } from '@treatment-log/domain';

import { buildHistory } from '../bench/history';

const NOW = '2027-01-04T12:30Z';

/** Starts the app on a month at ten doses a day, and returns those records. */
export async function startWithHistory(user, alter = (records) => records) {
  const records = alter(buildHistory(30, new Date(NOW)));
  await user.start(NOW);
  await user.press('Settings');
  await user.pickImport(writeBackup(records, new Date(NOW)));
  await user.press('Replace');
  await user.sees('Import finished');
  await user.reopen();
  return records;
}
