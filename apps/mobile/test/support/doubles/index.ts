import { disk } from './async-storage';
import { files } from './files';
import { notifications } from './notification-centre';
import { systemPages } from './system-pages';

export { disk, files, notifications, systemPages };

/** A phone on which the app has just been installed. */
export function resetPhone() {
  for (const part of [disk, files, notifications, systemPages]) part.reset();
}
