import { accept } from '@treatment-log/domain';

import { storage } from '@/device/storage';

import { saveInTurn, show, storageFailed } from './records-store';

/** Ends the notice. The damaged pages stay aside, and are still tried at each launch. */
export const dismissDamage = () =>
  saveInTurn((records) =>
    storage.saveAll({}, { aside: 'dismiss', mayUseReserve: true }).then(() => {
      show(records);
      return accept({});
    }, storageFailed),
  );
