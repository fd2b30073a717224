import { foldName, sitesLastUsed, takesSites, type Treatment } from '@treatment-log/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Pills } from '@/components/fields/Pills';
import { FormText } from '@/components/form/FormText';
import { useNow } from '@/hooks/use-now';
import { useSnapshot } from '@/hooks/use-records';
import { showAgo } from '@/i18n/format';

import type { DoseControl } from './dose-values';

const OWN_SITES_SHOWN = 4;
const isSameSite = (a: string, b: string) => foldName(a) === foldName(b);

interface UsualSitesProps {
  control: DoseControl;
  form: 'injection' | 'topical';
}

/** The usual sites and the user's latest own, each with when it was last used. */
function UsualSites({ control, form }: UsualSitesProps) {
  const { t } = useTranslation();
  const now = useNow();
  const used = sitesLastUsed(useSnapshot().records, form);
  const { field } = useController({ control, name: 'site' });
  // A site is free text, which these only fill in.
  const usual: string[] = Object.values(t(`doses.sites.${form}`, { returnObjects: true }));
  const own = used
    .map(({ site }) => site)
    .filter((site) => !usual.some((name) => isSameSite(name, site)));
  const sites = [...usual, ...own.slice(0, OWN_SITES_SHOWN)];
  const chosen = sites.filter((site) => isSameSite(site, field.value));
  const choices = sites.map((site) => {
    const use = used.find((one) => isSameSite(one.site, site));
    const marked = use !== undefined && use === used[0];
    const caption =
      use && t(marked ? 'doses.siteUsedLast' : 'doses.siteUsed', { ago: showAgo(use.at, now) });
    return { value: site, label: site, caption, marked };
  });
  const label = t(`doses.siteLabel.${form}`);
  return (
    <FieldFrame label={label}>
      <Pills
        paired
        label={label}
        choices={choices}
        chosen={chosen}
        onToggle={(site) => field.onChange(chosen.includes(site) ? '' : site)}
      />
    </FieldFrame>
  );
}

interface SiteFieldProps {
  control: DoseControl;
  form: Treatment['form'] | undefined;
}

export function SiteField({ control, form }: SiteFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      {takesSites(form) && <UsualSites control={control} form={form} />}
      <FormText
        control={control}
        name="site"
        label={t('common.optional', { label: t('doses.otherSite') })}
      />
    </>
  );
}
