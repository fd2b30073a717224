import {
  deleteSupply,
  editSupply,
  forecastOf,
  isOneContainer,
  offeredRate,
  sparesFor,
  type SupplyItem,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BigFigure } from '@/components/BigFigure';
import { goBack } from '@/components/go-back';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { StackPage } from '@/components/StackPage';
import { HStack, VStack } from '@/components/Stacks';
import { StatusBadge } from '@/components/StatusBadge';
import { Typography } from '@/components/Typography';
import { DeleteButton } from '@/features/common/DeleteButton';
import { dispatchOrTell } from '@/features/common/feedback';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { AdjustSheet } from './AdjustSheet';
import { describeDaysLeft, describeReach, stockBadges } from './forecast-words';
import { Ledger } from './Ledger';
import { NewOneSheet } from './NewOneSheet';
import { RateOffer } from './RateOffer';
import { fullNameOf, readable, showQuantity, showStockUnit } from './supply-words';
import { SupplyFacts } from './SupplyFacts';
import { SupplyRow } from './SupplyRow';

interface SupplyDetailProps {
  supply: SupplyItem;
}

export function SupplyDetail({ supply }: SupplyDetailProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const [sheet, setSheet] = useState<'adjust' | 'newOne' | null>(null);
  const closeSheet = () => setSheet(null);
  const { id, treatmentId, quantity } = supply;
  const forecast = forecastOf(records, supply, today);
  const isDrawnOn = treatmentId !== null && supply.perDoseUse > 0;
  const caption = forecast
    ? describeDaysLeft(forecast)
    : isDrawnOn
      ? t('supplies.noEstimate')
      : treatmentId === null && t('supplies.byHand');
  const isContainer = isOneContainer(supply);
  const spares = isContainer ? sparesFor(records, supply) : [];

  return (
    <StackPage
      title={t('supplies.title')}
      action={
        <RoundButton
          icon="create-outline"
          label={t('supplies.editTitle')}
          onPress={() => router.navigate(`/supplies/${id}/edit`)}
        />
      }
    >
      <Panel heading={fullNameOf(records, supply)}>
        <VStack gap="xs">
          <Typography variant="caption">{t('supplies.quantity')}</Typography>
          <HStack>
            <BigFigure
              value={showQuantity(quantity)}
              unit={showStockUnit(readable(quantity), supply)}
            />
            {stockBadges(records, supply, today).map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </HStack>
          {forecast && <Typography>{describeReach(forecast)}</Typography>}
          {caption && <Typography variant="caption">{caption}</Typography>}
        </VStack>
        <VStack>
          <PillButton title={t('supplies.adjust')} onPress={() => setSheet('adjust')} />
          {isContainer && (
            <PillButton
              variant="outlined"
              title={t('supplies.openNew')}
              onPress={() => setSheet('newOne')}
            />
          )}
          {isContainer && isDrawnOn && spares.length === 0 && (
            <PillButton
              variant="text"
              title={t('supplies.addSpares')}
              onPress={() => router.navigate(`/supplies/new?treatmentId=${treatmentId}&spares=1`)}
            />
          )}
        </VStack>
      </Panel>
      <RateOffer
        supply={supply}
        offered={offeredRate(records, supply, today)}
        onAccept={(rate) => dispatchOrTell(editSupply(id, rate))}
      />
      {spares.length > 0 && (
        <Panel variant="rows" heading={t('supplies.spares')}>
          {spares.map((spare) => (
            <SupplyRow key={spare.id} supply={spare} />
          ))}
        </Panel>
      )}
      <SupplyFacts supply={supply} />
      <Ledger supply={supply} />
      <DeleteButton
        title={t('supplies.deleteTitle', { name: supply.name })}
        message={t('supplies.deleteMessage')}
        removal={{ command: deleteSupply(id), done: t('supplies.deleted') }}
        onDeleted={goBack}
      />
      {sheet === 'adjust' && <AdjustSheet supply={supply} onClose={closeSheet} />}
      {sheet === 'newOne' && <NewOneSheet supply={supply} onClose={closeSheet} />}
    </StackPage>
  );
}
