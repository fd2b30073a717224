import type { Treatment } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/fields/Segments';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';

interface TreatmentFilterProps {
  treatments: readonly Treatment[];
  /** None stands for all. */
  chosen: Treatment | undefined;
  onChange: (id: string) => void;
}

export function TreatmentFilter({ treatments, chosen, onChange }: TreatmentFilterProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const all = { value: '', label: t('log.allTreatments') };
  return (
    <>
      <PillButton
        compact
        variant="text"
        icon="filter-outline"
        title={chosen?.name ?? all.label}
        about={t('log.filter')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('log.filter')} onClose={() => setChoosing(false)}>
          <Segments
            label={t('log.filter')}
            columns={2}
            choices={[all, ...treatments.map(({ id, name }) => ({ value: id, label: name }))]}
            value={chosen?.id ?? all.value}
            onChange={(id) => {
              onChange(id);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
