import {
  addTreatment,
  concentrationSchema,
  DOSE_UNITS,
  editTreatment,
  nameSchema,
  noteSchema,
  TREATMENT_FORMS,
  unitNameSchema,
  type Treatment,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { z } from 'zod';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/Panel';
import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

const schemaFor = ({ concentration }: { concentration: string }) =>
  z.object({
    name: nameSchema,
    form: choiceField(TREATMENT_FORMS),
    unit: choiceField(DOSE_UNITS),
    concentration: optionalField(numberField(concentrationSchema)),
    concentrationUnit: concentration.trim() === '' ? hiddenField : unitNameSchema,
    notes: noteSchema,
    asNeeded: z.boolean(),
  });

interface TreatmentFormProps {
  treatment?: Treatment;
}

export function TreatmentForm({ treatment }: TreatmentFormProps) {
  const { t } = useTranslation();
  const form = useCheckedForm(
    {
      name: treatment?.name ?? '',
      form: String(treatment?.form ?? 'injection'),
      unit: String(treatment?.unit ?? 'mg'),
      concentration: numberText(treatment?.concentration),
      concentrationUnit: treatment?.concentrationUnit ?? 'mg/mL',
      notes: treatment?.notes ?? '',
      asNeeded: treatment?.asNeeded ?? false,
    },
    schemaFor,
  );
  const { control, values } = form;
  const save = form.handleSubmit((draft) =>
    form.save(treatment ? editTreatment(treatment.id, draft) : addTreatment(draft)),
  );
  return (
    <FormPage
      title={t(treatment ? 'treatments.editTitle' : 'treatments.add')}
      status={form.status}
      onSave={save}
      onFinished={treatment ? undefined : () => router.dismissTo('/treatments')}
    >
      <Panel>
        <FormText control={control} name="name" autoCorrect={false} label={t('common.name')} />
        <FormChoice
          control={control}
          name="form"
          columns={3}
          label={t('treatments.form')}
          choices={choicesOf(TREATMENT_FORMS, (kind) => t(`treatments.forms.${kind}`))}
        />
        <FormChoice
          control={control}
          name="unit"
          label={t('common.unit')}
          hint={treatment && t('treatments.unitHint')}
          choices={choicesOf(DOSE_UNITS)}
        />
        <FormText
          control={control}
          name="concentration"
          inputMode="decimal"
          label={t('common.optional', { label: t('treatments.concentration') })}
        />
        {values.concentration.trim() !== '' && (
          <FormText
            control={control}
            name="concentrationUnit"
            autoCapitalize="none"
            label={t('treatments.concentrationUnit')}
          />
        )}
        <FormText
          control={control}
          name="notes"
          multiline
          label={t('common.optional', { label: t('common.notes') })}
        />
      </Panel>
    </FormPage>
  );
}
