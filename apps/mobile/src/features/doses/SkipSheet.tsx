import { noteSchema, recordOccurrence, type Occurrence } from '@treatment-log/domain';
import { z } from 'zod';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { showSnack } from '@/components/snackbar-queue';
import { useToday } from '@/hooks/use-now';
import { showDayTime } from '@/i18n/format';

const schema = z.object({ note: noteSchema });

interface SkipSheetProps {
  occurrence: Occurrence;
  onClose: () => void;
}

export function SkipSheet({ occurrence, onClose }: SkipSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useCheckedForm({ note: '' }, () => schema);
  const { name } = occurrence.treatment;
  const { amount, unit } = occurrence.version;
  const save = form.handleSubmit(({ note }) =>
    form.save(
      recordOccurrence(occurrence, { status: 'skipped', amount, unit, site: null, note }),
      () => showSnack({ message: t('doses.savedSkipped', { name }) }),
    ),
  );
  return (
    <FormSheet
      title={t('doses.skipTitle', { name })}
      status={form.status}
      onSave={save}
      onClose={onClose}
    >
      <Typography tone="neutral">
        {t('doses.scheduledFor', { when: showDayTime(occurrence, today) })}
      </Typography>
      <FormText
        control={form.control}
        name="note"
        multiline
        label={t('common.optional', { label: t('doses.reason') })}
      />
    </FormSheet>
  );
}
