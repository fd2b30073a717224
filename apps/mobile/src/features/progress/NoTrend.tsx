import type { trendShortfall, TrendSubject } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';

interface NoTrendProps {
  subject: TrendSubject;
  shortfall: NonNullable<ReturnType<typeof trendShortfall>>;
}

/** Stands in for the chart, says why, and opens a new entry of the same subject. */
export function NoTrend({ subject, shortfall: { outsideRange, onOneDay } }: NoTrendProps) {
  const { t } = useTranslation();
  const journal = 'symptom' in subject ? 'symptoms' : 'metrics';
  return (
    <>
      <VStack gap="xs">
        <Typography tone="neutral">{t('progress.tooFew')}</Typography>
        {onOneDay && <Typography variant="caption">{t('progress.onOneDay')}</Typography>}
        {outsideRange > 0 && (
          <Typography variant="caption">
            {t('progress.outsideRange', { count: outsideRange })}
          </Typography>
        )}
      </VStack>
      <PillButton
        title={t(`log.add.${journal}`)}
        onPress={() => router.navigate({ pathname: `/${journal}/new`, params: subject })}
      />
    </>
  );
}
