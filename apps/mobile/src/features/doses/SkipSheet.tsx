import { asScheduled, noteSchema, recordMany, type Occurrence } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { Typography } from '@/components/Typography';
import { NoteField } from '@/features/common/EntryFields';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useToday } from '@/hooks/use-now';
import { useSnapshot } from '@/hooks/use-records';
import { showDayTime } from '@/i18n/format';

import { announceRecorded } from './announce';
import { showNextScheduled } from './dose-words';
import { DoseTicks } from './DoseTicks';

const schema = z.object({ note: noteSchema, ticks: z.array(z.boolean()) });

interface SkipSheetProps {
  /** One row's, or all that a reminder stands for. */
  occurrences: [Occurrence, ...Occurrence[]];
  onClose: () => void;
}

export function SkipSheet({ occurrences, onClose }: SkipSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useCheckedForm({ note: '', ticks: occurrences.map(() => true) }, () => schema);
  const [first] = occurrences;
  const { records } = useSnapshot();
  const next = showNextScheduled(records, first, today);
  const several = occurrences.length > 1;
  const save = form.handleSubmit(({ note, ticks }) => {
    const skips = occurrences
      .filter((_, place) => ticks[place])
      .map((one) => asScheduled(one, 'skipped', undefined, { note }));
    return form.save(recordMany(skips), announceRecorded);
  });
  return (
    <FormSheet
      title={
        several ? t('doses.skipSeveral') : t('doses.skipTitle', { name: first.treatment.name })
      }
      status={form.status}
      nothingToSave={!form.values.ticks.some(Boolean)}
      onSave={save}
      onClose={onClose}
    >
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(first, today) })}
      </Typography>
      {several ? (
        <DoseTicks
          doses={occurrences.map((occurrence, place) => ({
            place,
            occurrence,
            ticked: form.values.ticks[place] ?? false,
            fact: showNextScheduled(records, occurrence, today),
          }))}
          onTick={(places, on) => places.forEach((place) => form.edit(`ticks.${place}`, on))}
        />
      ) : (
        next && <Notice message={next} />
      )}
      <NoteField control={form.control} name="note" label={t('doses.reason')} />
    </FormSheet>
  );
}
