import { forecastOf, lowSupplies, neededNearUseBy, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted } from '@/i18n/format';

import { describeReach, describeUseBy } from './forecast-words';
import { fullNameOf, showStock } from './supply-words';
import { SupplyRow } from './SupplyRow';

/** Today's one notice of supplies that are low or near their use-by date. */
export function SupplyNotices() {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const [listing, setListing] = useState(false);
  const low = lowSupplies(records, today);
  const nearUseBy = neededNearUseBy(records, today);
  const concerned = [...new Set([...low, ...nearUseBy.map(({ supply }) => supply)])];
  const [first] = concerned;
  // The list must not open by itself the next time that there are several.
  if (listing && concerned.length < 2) setListing(false);
  if (!first) return null;

  function aboutOne(supply: SupplyItem) {
    const name = fullNameOf(records, supply);
    const useBy = nearUseBy[0] && describeUseBy(nearUseBy[0].useBy, today);
    if (low.length === 0) return t('supplies.about', { name, fact: useBy });
    if (supply.quantity === 0) return t('supplies.emptyBanner', { name });
    const forecast = forecastOf(records, supply, today);
    const quantity = showStock(supply.quantity, supply);
    return dotted(
      t('supplies.lowBanner', { name, quantity }),
      forecast && describeReach(forecast),
      useBy,
    );
  }

  function namesOrCount(supplies: SupplyItem[]) {
    // Two names fit the line, or one for each of its two parts.
    const mostNamed = low.length > 0 && nearUseBy.length > 0 ? 1 : 2;
    if (supplies.length > mostNamed) return t('supplies.several', { count: supplies.length });
    return supplies.map((supply) => fullNameOf(records, supply)).join(', ');
  }

  if (concerned.length === 1) {
    const onPress = () => router.navigate(`/supplies/${first.id}`);
    return (
      <Notice tone="warning" icon="cube-outline" message={aboutOne(first)} action={{ onPress }} />
    );
  }
  const dated = nearUseBy.map(({ supply, useBy }) =>
    t('supplies.about', { name: fullNameOf(records, supply), fact: describeUseBy(useBy, today) }),
  );
  const summary = dotted(
    low.length > 0 && t('supplies.lowSummary', { names: namesOrCount(low) }),
    dated.length > 1
      ? t('supplies.useBySummary', { names: namesOrCount(nearUseBy.map(({ supply }) => supply)) })
      : dated[0],
  );
  return (
    <>
      <Notice
        tone="warning"
        icon="cube-outline"
        message={summary}
        action={{ onPress: () => setListing(true) }}
      />
      {listing && (
        <Sheet title={t('supplies.heading')} onClose={() => setListing(false)}>
          {concerned.map((supply) => (
            <SupplyRow key={supply.id} supply={supply} title={fullNameOf(records, supply)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
