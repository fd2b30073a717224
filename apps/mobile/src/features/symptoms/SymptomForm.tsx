import {
  futureProblem,
  saveSymptom,
  symptomSchema,
  type SymptomEntry,
  type WallClock,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { FormEntryTime } from '@/components/form/FormEntryTime';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { Panel } from '@/components/Panel';
import { DeleteEntry } from '@/features/common/DeleteEntry';
import { NoteField } from '@/features/common/EntryFields';
import { entryTimeField } from '@/hooks/field-schemas';
import { useCheckedForm } from '@/hooks/use-checked-form';

import { RecentSymptoms } from './RecentSymptoms';
import { SeveritySlider } from './SeveritySlider';

const MIDDLE_SEVERITY = 5;

const schemaFor = (entry?: SymptomEntry) =>
  symptomSchema
    .pick({ name: true, severity: true, notes: true })
    .extend({ at: entryTimeField((at) => futureProblem(at, new Date()), entry) });

interface SymptomFormProps {
  entry?: SymptomEntry;
  /** The name that a new entry starts with. */
  initialName?: string;
}

export function SymptomForm({ entry, initialName = '' }: SymptomFormProps) {
  const { t } = useTranslation();
  const { control, values, edit, status, handleSubmit, save, finish } = useCheckedForm(
    {
      name: entry?.name ?? initialName,
      severity: entry?.severity ?? MIDDLE_SEVERITY,
      at: null as WallClock | null,
      notes: entry?.notes ?? '',
    },
    () => schemaFor(entry),
  );
  return (
    <FormPage
      title={t(entry ? 'symptoms.editTitle' : 'log.add.symptoms')}
      status={status}
      onSave={handleSubmit((input) => save(saveSymptom(entry?.id ?? null, input)))}
    >
      <Panel>
        <FormText control={control} name="name" label={t('symptoms.name')} />
        <RecentSymptoms typed={values.name} onPick={(name) => edit('name', name)} />
        <SeveritySlider
          value={values.severity}
          onChange={(severity) => edit('severity', severity)}
        />
      </Panel>
      <Panel>
        <FormEntryTime control={control} name="at" stored={entry} />
        <NoteField control={control} name="notes" label={t('common.notes')} />
      </Panel>
      {entry && <DeleteEntry journal="symptoms" id={entry.id} onDeleted={finish} />}
    </FormPage>
  );
}
