import {
  addTreatment,
  CONCENTRATION_UNITS,
  concentrationSchema,
  concentrationUnitNamed,
  DOSE_UNITS,
  editTreatment,
  nameSchema,
  noteSchema,
  TREATMENT_FORMS,
  unitNameSchema,
  type Treatment,
} from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { choicesOf } from '@/components/fields/Segments';
import { TickBox } from '@/components/fields/TickBox';
import { FormChoice } from '@/components/form/FormChoice';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { Panel } from '@/components/Panel';
import { AmountField, NoteField, UnitField } from '@/features/common/EntryFields';
import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRecords } from '@/hooks/use-records';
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
  const { treatments, schedules } = useRecords();
  const latest = treatments.at(-1);
  const scheduled = schedules.some(({ treatmentId }) => treatmentId === treatment?.id);
  const stored = treatment?.concentrationUnit ?? CONCENTRATION_UNITS[0];
  // Text that stands for none of the choices, such as "%", stays on offer.
  const concentrationUnit = concentrationUnitNamed(stored) ?? stored;
  const form = useCheckedForm(
    {
      name: treatment?.name ?? '',
      form: String((treatment ?? latest)?.form ?? 'injection'),
      unit: String(treatment?.unit ?? 'mg'),
      concentration: numberText(treatment?.concentration),
      concentrationUnit,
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
        <FormText
          control={control}
          name="name"
          autoCorrect={false}
          autoFocus={!treatment}
          label={t('common.name')}
        />
        <FormChoice
          control={control}
          name="form"
          columns={3}
          label={t('treatments.form')}
          choices={choicesOf(TREATMENT_FORMS, (kind) => t(`treatments.forms.${kind}`))}
        />
        <UnitField
          control={control}
          name="unit"
          form={TREATMENT_FORMS.find((kind) => kind === values.form)}
          hint={treatment && t('treatments.unitHint')}
        />
        <AmountField
          control={control}
          name="concentration"
          label={t('common.optional', { label: t('treatments.concentration') })}
        />
        {values.concentration.trim() !== '' && (
          <FormChoice
            control={control}
            name="concentrationUnit"
            label={t('treatments.concentrationUnit')}
            choices={choicesOf([...new Set([...CONCENTRATION_UNITS, concentrationUnit])])}
          />
        )}
        <NoteField control={control} name="notes" label={t('common.notes')} />
        <TickBox
          label={t('treatments.asNeeded')}
          hint={t(
            scheduled && values.asNeeded ? 'treatments.asNeededBeside' : 'treatments.asNeededHint',
          )}
          value={values.asNeeded}
          onChange={(on) => form.edit('asNeeded', on)}
        />
      </Panel>
    </FormPage>
  );
}
