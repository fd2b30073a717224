import { dateOf, timeOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { showFullDate, showTime } from '@/i18n/format';

import { EffectList } from './EffectList';
import { MergeOffer, type MergeOfferProps } from './MergeOffer';

interface ImportChoicesProps extends MergeOfferProps {
  onReplace: () => void;
}

export function ImportChoices({ onReplace, ...offer }: ImportChoicesProps) {
  const { t } = useTranslation();
  const { file, busy } = offer;
  const { exportedAt, lacks } = file.backup;
  const kinds = lacks?.map((name) => t(`backup.kinds.${name}`, { count: 2 })).join(', ');
  const [date, time] = [showFullDate(dateOf(exportedAt)), showTime(timeOf(exportedAt))];
  return (
    <>
      <Typography variant="caption">{t('backup.fileDate', { date, time })}</Typography>
      {kinds && <Notice tone="warning" message={t('backup.fileLacks', { kinds })} />}
      <MergeOffer {...offer} />
      <VStack gap="md">
        <Typography role="heading" variant="strong">
          {t('backup.replaceHint')}
        </Typography>
        <EffectList effect={file.replace} />
        <PillButton
          title={t('backup.replace')}
          variant="outlined"
          tone="danger"
          disabled={busy}
          onPress={onReplace}
        />
      </VStack>
    </>
  );
}
