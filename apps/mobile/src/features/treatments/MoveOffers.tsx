import { movesOnOffer, type TreatmentHistory } from '@treatment-log/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { MoveSheet } from '@/features/schedules/MoveSheet';
import { useToday } from '@/hooks/use-now';
import { showDate } from '@/i18n/format';

interface MoveOffersProps {
  history: TreatmentHistory;
}

/** "Count from this dose". The route names the dose, so that a dose's confirmation can open it. */
export function MoveOffers({ history }: MoveOffersProps) {
  const { t } = useTranslation();
  const moves = movesOnOffer(history, useToday());
  const { move: doseId } = useLocalSearchParams<{ move?: string }>();
  const asked = moves.find(({ dose }) => dose.id === doseId);
  return (
    <>
      {moves.map(({ dose, takenOn, days }) => (
        <Notice
          key={dose.id}
          icon="swap-horizontal-outline"
          message={t(days > 0 ? 'schedules.takenLate' : 'schedules.takenEarly', {
            count: Math.abs(days),
            date: showDate(takenOn),
          })}
          action={{
            title: t('schedules.countFrom'),
            onPress: () => router.setParams({ move: dose.id }),
          }}
        />
      ))}
      {asked && <MoveSheet move={asked} onClose={() => router.setParams({ move: undefined })} />}
    </>
  );
}
