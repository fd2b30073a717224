import { foldName, sitesLastUsed } from '@treatment-log/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Pills } from '@/components/fields/Pills';
import { FormText } from '@/components/form/FormText';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showAgo } from '@/i18n/format';

import type { CheckedDose, DoseValues } from './dose-values';

const OWN_SITES_SHOWN = 4;

interface SiteFieldProps {
  control: Control<DoseValues, unknown, CheckedDose>;
  /** Offer the usual injection sites, each with when it was last used. */
  injection: boolean;
}

export function SiteField({ control, injection }: SiteFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const records = useRecords();
  const { field } = useController({ control, name: 'site' });
  const text = (
    <FormText
      control={control}
      name="site"
      label={t('common.optional', { label: t('doses.otherSite') })}
    />
  );
  if (!injection) return text;

  const used = sitesLastUsed(records, 'injection');
  const usual: string[] = Object.values(t('doses.sites', { returnObjects: true }));
  const own = used
    .map(({ site }) => site)
    .filter((site) => !usual.some((name) => foldName(name) === foldName(site)));
  const sites = [...usual, ...own.slice(0, OWN_SITES_SHOWN)];
  const chosen = sites.filter((site) => foldName(site) === foldName(field.value));
  const choices = sites.map((site) => {
    const at = used.find((use) => foldName(use.site) === foldName(site))?.at;
    return {
      value: site,
      label: site,
      caption: at && t('doses.siteUsed', { ago: showAgo(at, now) }),
    };
  });
  return (
    <VStack gap="lg">
      <FieldFrame label={t('doses.site')}>
        <Pills
          paired
          label={t('doses.site')}
          choices={choices}
          chosen={chosen}
          onToggle={(site) => field.onChange(chosen.includes(site) ? '' : site)}
        />
      </FieldFrame>
      {text}
    </VStack>
  );
}
