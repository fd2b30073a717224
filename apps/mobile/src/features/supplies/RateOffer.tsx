import { stockNeeded, type SupplyItem, type UseRate } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { showAmount } from '@/i18n/format';

import { readable, showExactStock, showStock } from './supply-words';

interface RateOfferProps {
  supply: UseRate & Pick<SupplyItem, 'unit'>;
  offered: UseRate | null;
  onAccept: (rate: UseRate) => void;
}

/** Says where a supply's rate disagrees with the user's own entries, and offers theirs. */
export function RateOffer({ supply, offered, onAccept }: RateOfferProps) {
  const { t } = useTranslation();
  if (!offered?.perAmount) return null;
  const taken = stockNeeded(supply, offered.perAmount);
  const show = readable(taken) === readable(offered.perDoseUse) ? showExactStock : showStock;
  const [implied, stored] = [show(offered.perDoseUse, supply), show(taken, supply)];
  return (
    <Notice
      message={t('supplies.disagrees', { amount: showAmount(offered.perAmount), implied, stored })}
      action={{ title: t('supplies.correct', { implied }), onPress: () => onAccept(offered) }}
    />
  );
}
