import { adherenceOf, historiesOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showDate } from '@/i18n/format';

interface AdherencePanelProps {
  days: number;
}

export function AdherencePanel({ days }: AdherencePanelProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const now = useNow();
  const rows = historiesOf(records)
    .map((history) => ({ treatment: history.treatment, ...adherenceOf(history, days, now) }))
    .filter(({ treatment, percent }) => treatment.status !== 'archived' || percent !== null);

  if (rows.length === 0) {
    return (
      <Panel heading={t('progress.adherence')}>
        <Typography tone="neutral">{t('progress.noTreatments')}</Typography>
      </Panel>
    );
  }
  return (
    <>
      <Panel heading={t('progress.adherence')} variant="rows">
        {rows.map(({ treatment, percent, missesCountFrom, taken, skipped, missed }) => (
          <ListRow
            key={treatment.id}
            title={treatment.name}
            value={percent === null ? undefined : `${percent}%`}
            captions={[
              percent === null
                ? t('progress.nothingToCount')
                : t('progress.counts', {
                    taken: String(taken),
                    skipped: String(skipped),
                    missed: String(missed),
                  }),
              missesCountFrom &&
                t('progress.countsFrom', { date: showDate(missesCountFrom, 'short') }),
            ]}
          />
        ))}
      </Panel>
      <Typography variant="caption">{t('progress.adherenceFormula')}</Typography>
    </>
  );
}
