import { METRIC_TYPES, symptomNames, type TrendSubject } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { Sheet } from '@/components/Sheet';
import { useRecords } from '@/hooks/use-records';

interface SubjectSheetProps {
  subject: TrendSubject;
  onPick: (subject: TrendSubject) => void;
  onClose: () => void;
}

export function SubjectSheet({ subject, onPick, onClose }: SubjectSheetProps) {
  const { t } = useTranslation();
  const names = symptomNames(useRecords().symptoms);
  return (
    <Sheet title={t('progress.subject')} onClose={onClose}>
      <FieldFrame label={t('log.segments.metrics')}>
        <Segments
          label={t('log.segments.metrics')}
          choices={choicesOf(METRIC_TYPES, (metric) => t(`metrics.types.${metric}`))}
          columns={3}
          value={'metric' in subject ? subject.metric : null}
          onChange={(metric) => onPick({ metric })}
        />
      </FieldFrame>
      {names.length > 0 && (
        <FieldFrame label={t('log.segments.symptoms')}>
          <Segments
            label={t('log.segments.symptoms')}
            choices={choicesOf(names)}
            columns={2}
            value={'symptom' in subject ? subject.symptom : null}
            onChange={(symptom) => onPick({ symptom })}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
