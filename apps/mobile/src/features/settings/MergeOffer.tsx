import {
  dateOf,
  findById,
  hasNoRecords,
  type MergeChoices,
  type MergePreview,
} from '@treatment-log/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/fields/TickBox';
import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { inSlices } from '@/device/slices';
import { showStock } from '@/features/supplies/supply-words';
import { showDate } from '@/i18n/format';

import { showCounts } from './effect-words';
import { EffectList } from './EffectList';
import { mergeWork, type Examined } from './examine-file';
import { useJob, type Job } from './use-job';
import { WorkMeter } from './WorkMeter';

export interface MergeOfferProps {
  file: Examined;
  choices: MergeChoices;
  busy: boolean;
  onChoose: (choices: MergeChoices) => void;
  onMerge: (preview: MergePreview) => void;
}

export function MergeOffer({ file, choices, busy, onChoose, onMerge }: MergeOfferProps) {
  const { t } = useTranslation();
  const { ours, backup, merge } = file;
  const isPlain = !choices.bringBack && !choices.restocksOnce;
  const { share, result } = useJob(
    useCallback<Job<MergePreview>>(
      async (onProgress) =>
        isPlain ? merge : inSlices(mergeWork(ours, backup, choices), onProgress),
      [isPlain, merge, ours, backup, choices],
    ),
  );
  const preview = isPlain ? merge : result;

  const restocks = merge.repeatedRestocks.flatMap(({ supplyId, delta, at }) => {
    const supply = findById(ours.supplies, supplyId);
    if (!supply) return [];
    const [quantity, date] = [showStock(delta, supply), showDate(dateOf(at))];
    return t('backup.restock', { name: supply.name, quantity, date });
  });
  return (
    <VStack gap="md">
      <Typography role="heading" variant="strong">
        {t(hasNoRecords(ours) ? 'backup.mergeHintWhenEmpty' : 'backup.mergeHint')}
      </Typography>
      {preview ? (
        <EffectList effect={preview.effect} ours={ours} />
      ) : (
        <WorkMeter label={t('backup.comparing')} share={share} />
      )}
      {merge.returning.map((name, at) => (
        <Typography key={at}>{t('backup.returning', { name })}</Typography>
      ))}
      {Object.keys(merge.stayDeleted).length > 0 && (
        <TickBox
          label={t('backup.bringBack')}
          hint={t('backup.stayDeleted', { list: showCounts(merge.stayDeleted) })}
          value={choices.bringBack ?? false}
          onChange={(bringBack) => onChoose({ ...choices, bringBack })}
        />
      )}
      {restocks.length > 0 && (
        <TickBox
          label={t('backup.restocksOnce')}
          hint={t('backup.repeatedRestocks', { list: restocks.join('; ') })}
          value={choices.restocksOnce ?? false}
          onChange={(restocksOnce) => onChoose({ ...choices, restocksOnce })}
        />
      )}
      <PillButton
        title={t('backup.merge')}
        disabled={busy || !preview}
        onPress={() => preview && onMerge(preview)}
      />
    </VStack>
  );
}
