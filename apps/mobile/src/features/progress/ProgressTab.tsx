import { TREND_RANGES } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { choicesOf, Segments } from '@/components/fields/Segments';
import { TabPage } from '@/features/common/TabPage';

import { AdherencePanel } from './AdherencePanel';
import { TrendPanel } from './TrendPanel';

export function ProgressTab() {
  const { t } = useTranslation();
  const [days, setDays] = useState<(typeof TREND_RANGES)[number]>(30);
  return (
    <TabPage label={t('progress.label')} title={t('progress.title')}>
      <Segments
        label={t('progress.range')}
        choices={choicesOf(TREND_RANGES, (count) => t('common.days', { count }))}
        value={days}
        onChange={setDays}
      />
      <TrendPanel days={days} />
      <AdherencePanel days={days} />
    </TabPage>
  );
}
