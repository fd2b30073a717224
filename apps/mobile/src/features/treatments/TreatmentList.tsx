import { historyOf, suppliesOf, wantsSchedule, type Treatment } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { StackPage } from '@/components/StackPage';
import { useRecords } from '@/hooks/use-records';
import { NoTreatments } from '@/features/common/NoTreatments';
import { showStockLeft } from '@/features/supplies/supply-words';
import { SupplyRow } from '@/features/supplies/SupplyRow';
import { dotted } from '@/i18n/format';

import { FORM_ICONS, treatmentBadge } from './treatment-words';

export function TreatmentList() {
  const { t } = useTranslation();
  const records = useRecords();
  const isWaiting = (treatment: Treatment) => wantsSchedule(historyOf(records, treatment));
  // Those that want a schedule come first, so that a new one is in view with its next step.
  const current = records.treatments
    .filter(({ status }) => status !== 'archived')
    .sort((a, b) => Number(isWaiting(b)) - Number(isWaiting(a)));
  const archived = records.treatments.filter(({ status }) => status === 'archived');
  const otherSupplies = suppliesOf(records, null);

  const row = (treatment: Treatment) => (
    <ListRow
      key={treatment.id}
      icon={FORM_ICONS[treatment.form]}
      title={treatment.name}
      captions={[
        dotted(
          t(`treatments.forms.${treatment.form}`),
          isWaiting(treatment) && t('treatments.noSchedule'),
          treatment.asNeeded && t('treatments.asNeeded'),
        ),
        ...suppliesOf(records, treatment.id).map(showStockLeft),
      ]}
      badges={[treatmentBadge(treatment)]}
      onPress={() => router.navigate(`/treatments/${treatment.id}`)}
    />
  );
  return (
    <StackPage
      title={t('treatments.title')}
      footer={
        records.treatments.length > 0 && (
          <PillButton
            icon="add"
            title={t('treatments.add')}
            onPress={() => router.navigate('/treatments/new')}
          />
        )
      }
    >
      {records.treatments.length === 0 && <NoTreatments />}
      {current.map((treatment) => (
        <Panel key={treatment.id} variant="rows">
          {row(treatment)}
          {isWaiting(treatment) && (
            <PillButton
              variant="text"
              icon="add"
              title={t('schedules.add')}
              about={treatment.name}
              onPress={() => router.navigate(`/schedules/new?treatmentId=${treatment.id}`)}
            />
          )}
        </Panel>
      ))}
      {otherSupplies.length > 0 && (
        <Panel variant="rows" heading={t('supplies.otherHeading')}>
          {otherSupplies.map((supply) => (
            <SupplyRow key={supply.id} supply={supply} />
          ))}
        </Panel>
      )}
      <PillButton
        variant="text"
        title={t('supplies.addOther')}
        onPress={() => router.navigate('/supplies/new')}
      />
      {archived.length > 0 && (
        <Panel variant="rows" heading={t('treatments.archivedHeading')}>
          {archived.map(row)}
        </Panel>
      )}
    </StackPage>
  );
}
