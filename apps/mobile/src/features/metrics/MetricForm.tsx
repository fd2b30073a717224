import { METRIC_TYPES, saveMetric, type MetricEntry, type MetricType } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormEntryTime } from '@/components/form/FormEntryTime';
import { FormPage } from '@/components/form/FormPage';
import { Panel } from '@/components/Panel';
import { DeleteEntry } from '@/features/common/DeleteEntry';
import { NoteField } from '@/features/common/EntryFields';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRecords } from '@/hooks/use-records';

import {
  metricValuesFrom,
  metricFormSchema,
  type CheckedMetric,
  type MetricValues,
} from './metric-values';
import { ReadingFields } from './ReadingFields';

interface MetricFormProps {
  entry?: MetricEntry;
  /** The type that a new entry starts with. */
  initialType?: MetricType;
}

export function MetricForm({ entry, initialType }: MetricFormProps) {
  const { t } = useTranslation();
  const { unitSystem } = useRecords().settings;
  const defaults = metricValuesFrom(entry, unitSystem, initialType);
  const form = useCheckedForm<MetricValues, CheckedMetric>(defaults, (values) =>
    metricFormSchema(values, entry, unitSystem),
  );
  const { control, values } = form;

  return (
    <FormPage
      title={t(entry ? 'metrics.editTitle' : 'log.add.metrics')}
      status={form.status}
      onSave={form.handleSubmit((input) => form.save(saveMetric(entry?.id ?? null, input)))}
    >
      <Panel>
        <FormChoice
          control={control}
          name="type"
          label={t('metrics.type')}
          choices={choicesOf(METRIC_TYPES, (type) => t(`metrics.types.${type}`))}
          columns={3}
          onPicked={() => form.clearErrors('value')}
        />
        <ReadingFields key={values.type} control={control} type={values.type} system={unitSystem} />
      </Panel>
      <Panel>
        <FormEntryTime control={control} name="at" stored={entry} />
        <NoteField control={control} name="note" />
      </Panel>
      {entry && <DeleteEntry journal="metrics" id={entry.id} onDeleted={form.finish} />}
    </FormPage>
  );
}
