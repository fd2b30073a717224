import { disk } from './async-storage';
import { files } from './files';
import { notifications } from './notification-centre';
import { pickers } from './pickers';
import { systemPages } from './system-pages';

export { disk, files, notifications, pickers, systemPages };

/** A phone on which the app has just been installed. */
export function resetPhone() {
  for (const part of [disk, files, notifications, pickers, systemPages]) part.reset();
}
