import { stockNeeded, type SupplyItem, type UseRate } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { showAmount } from '@/i18n/format';

import { showStock } from './supply-words';

interface RateOfferProps {
  supply: UseRate & Pick<SupplyItem, 'unit'>;
  offered: UseRate | null;
  onAccept: (rate: UseRate) => void;
}

/** Says where a supply's rate disagrees with the user's own entries, and offers theirs. */
export function RateOffer({ supply, offered, onAccept }: RateOfferProps) {
  const { t } = useTranslation();
  if (!offered?.perAmount) return null;
  const implied = showStock(offered.perDoseUse, supply);
  const stored = showStock(stockNeeded(supply, offered.perAmount), supply);
  return (
    <Notice
      message={t('supplies.disagrees', { amount: showAmount(offered.perAmount), implied, stored })}
      action={{ title: t('supplies.correct', { implied }), onPress: () => onAccept(offered) }}
    />
  );
}
