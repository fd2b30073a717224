import { deleteSupply, ledgerOf, forecastOf, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BigFigure } from '@/components/BigFigure';
import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { StackPage } from '@/components/StackPage';
import { StatusBadge } from '@/components/StatusBadge';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { goBack } from '@/components/go-back';
import { DeleteButton } from '@/features/common/DeleteButton';
import { dotted, showAmount, showDate, showInstant, showNumber, showSigned } from '@/i18n/format';

import { AdjustSheet } from './AdjustSheet';
import { showStock, showStockUnit, stockBadges } from './supply-words';

const LINES_AT_FIRST = 10;

interface SupplyDetailProps {
  supply: SupplyItem;
}

export function SupplyDetail({ supply }: SupplyDetailProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const forecast = forecastOf(records, supply, today);
  const [adjusting, setAdjusting] = useState(false);
  const [lineCount, setLineCount] = useState(LINES_AT_FIRST);
  const lines = ledgerOf(records, supply, lineCount + 1);
  const use = showStock(supply.perDoseUse, supply);
  const estimate =
    forecast &&
    dotted(
      t('supplies.daysLeft', { count: forecast.daysLeft ?? 0 }),
      forecast.through && t('supplies.runsOut', { date: showDate(forecast.through) }),
    );

  return (
    <StackPage
      title={t('supplies.title')}
      action={
        <RoundButton
          icon="create-outline"
          label={t('supplies.editTitle')}
          onPress={() => router.navigate(`/supplies/${supply.id}/edit`)}
        />
      }
    >
      <Panel heading={supply.name}>
        <VStack gap="xs">
          <Typography variant="caption">{t('supplies.quantity')}</Typography>
          <HStack>
            <BigFigure
              value={showNumber(supply.quantity)}
              unit={showStockUnit(supply.quantity, supply)}
            />
            {stockBadges(records, supply, today).map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </HStack>
          <Typography variant="caption">
            {estimate ?? t(supply.treatmentId ? 'supplies.noEstimate' : 'supplies.byHand')}
          </Typography>
        </VStack>
        <PillButton title={t('supplies.adjust')} onPress={() => setAdjusting(true)} />
      </Panel>
      <Panel variant="rows">
        <ListRow
          title={t('supplies.lowThreshold')}
          captions={[showStock(supply.lowThreshold, supply)]}
        />
        {supply.treatmentId && (
          <ListRow
            title={t('supplies.perDoseUse')}
            captions={[
              supply.perAmount
                ? t('supplies.useFor', { use, amount: showAmount(supply.perAmount) })
                : use,
            ]}
          />
        )}
      </Panel>
      <Panel variant="rows" heading={t('supplies.ledger')}>
        {lines
          .slice(0, lineCount)
          .map(({ adjustment: { id, detail, reason, at, delta }, balance }) => (
            <ListRow
              key={id}
              title={t(
                `supplies.entry.${detail === 'opening' || detail === 'merge' ? detail : reason}`,
              )}
              captions={[
                dotted(
                  showInstant(at, today),
                  t('supplies.left', { quantity: showNumber(balance) }),
                ),
              ]}
              value={showSigned(delta)}
            />
          ))}
      </Panel>
      {lines.length > lineCount && (
        <PillButton
          variant="text"
          title={t('common.showMore')}
          onPress={() => setLineCount(lineCount * 3)}
        />
      )}
      <DeleteButton
        title={t('supplies.deleteTitle', { name: supply.name })}
        message={t('supplies.deleteMessage')}
        removal={{ command: deleteSupply(supply.id), done: t('supplies.deleted') }}
        onDeleted={goBack}
      />
      {adjusting && <AdjustSheet supply={supply} onClose={() => setAdjusting(false)} />}
    </StackPage>
  );
}
