import type { Records } from '../model/records';
import { foldName } from '../names';
import { dosesOf } from './dose-index';

/** One-off doses count too. */
export const lastTakenDose = (records: Records, treatmentId: string) =>
  dosesOf(records.doses, treatmentId).byTime.findLast((dose) => dose.status === 'taken');

/** Newest first. */
export const recentDoses = (records: Records, treatmentId: string, count: number) =>
  dosesOf(records.doses, treatmentId).byTime.slice(-count).reverse();

/** Far more than a rotation of sites, yet the same work after ten years as after one. */
const SITE_MEMORY = 200;

/** When each site was last used, by folded name. The body is shared, so all injections count. */
export function sitesLastUsed(records: Records): Map<string, { site: string; at: string }> {
  const sites = new Map<string, { site: string; at: string }>();
  for (const treatment of records.treatments) {
    if (treatment.form !== 'injection') continue;
    for (const { site, at, status } of recentDoses(records, treatment.id, SITE_MEMORY)) {
      if (!site || status !== 'taken') continue;
      const known = sites.get(foldName(site));
      if (!known || known.at < at) sites.set(foldName(site), { site, at });
    }
  }
  return sites;
}
