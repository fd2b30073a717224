import type { Treatment } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/form/FormChoice';

import type { DoseControl } from './dose-values';

interface TreatmentFieldProps {
  control: DoseControl;
  treatments: readonly Treatment[];
  onPicked?: (id: string) => void;
}

export function TreatmentField({ treatments, ...field }: TreatmentFieldProps) {
  const { t } = useTranslation();
  return (
    <FormChoice
      {...field}
      name="treatmentId"
      label={t('doses.treatment')}
      columns={2}
      choices={treatments.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
