import { costsAnything, replaceRecords, type MergeChoices } from '@treatment-log/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorLine } from '@/components/ErrorLine';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { showSnack } from '@/components/snackbar-queue';
import { Typography } from '@/components/Typography';
import type { PickedFile } from '@/device/files';
import { offerUndo } from '@/features/common/feedback';
import { useSaving } from '@/hooks/use-saving';

import { EffectList } from './EffectList';
import { examining, type Examined } from './examine-file';
import { describeFault } from './fault-words';
import { ImportChoices } from './ImportChoices';
import { nextQuestion, type Merging } from './merge-answers';
import { MergeOverlap } from './MergeOverlap';
import { useJob } from './use-job';
import { WorkMeter } from './WorkMeter';

interface ImportSheetProps {
  picked: PickedFile;
  onClose: () => void;
}

/** One sheet from checking the file to the last question, as a sheet cannot open another. */
export function ImportSheet({ picked, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const { share, result } = useJob(useMemo(() => examining(picked), [picked]));
  const [question, setQuestion] = useState<ReturnType<typeof nextQuestion> | 'replace'>(null);
  // Held here, so that they are as they were on coming back from a question.
  const [choices, setChoices] = useState<MergeChoices>({});
  const { busy, failure, save } = useSaving();

  function merge(file: Examined, merging: Merging) {
    const next = nextQuestion(file, merging);
    if (next) return setQuestion(next);
    void save(merging.command, () => {
      showSnack({ message: t('backup.imported') });
      onClose();
    });
  }
  const replace = ({ backup }: Examined) =>
    save(replaceRecords(backup.records), (saved) => {
      offerUndo(t('backup.imported'), saved);
      onClose();
    });

  function content() {
    if (!result) return <WorkMeter label={t('backup.checking')} share={share} />;
    if ('code' in result) return <ErrorLine message={describeFault(result)} />;
    if (question === 'replace') {
      return (
        <>
          <Typography>{t('backup.replaceWarning')}</Typography>
          <EffectList effect={result.replace} ours={result.ours} />
          <PillButton
            title={t('backup.replace')}
            tone="danger"
            busy={busy}
            onPress={() => replace(result)}
          />
        </>
      );
    }
    if (question) {
      const { overlap, endEarlier, keepBoth } = question;
      return (
        <MergeOverlap
          overlap={overlap}
          outcomes={{ endEarlier: endEarlier.merged, keepBoth: keepBoth.merged }}
          busy={busy}
          onAnswer={(answer) => merge(result, question[answer])}
        />
      );
    }
    return (
      <ImportChoices
        file={result}
        choices={choices}
        busy={busy}
        onChoose={setChoices}
        onMerge={(preview) => merge(result, preview)}
        onReplace={() => (costsAnything(result.replace) ? setQuestion('replace') : replace(result))}
      />
    );
  }

  const title = question === 'replace' ? 'replaceTitle' : question ? 'overlap.title' : 'import';
  return (
    <Sheet
      title={t(`backup.${title}`)}
      onClose={onClose}
      footer={
        <>
          {failure && <ErrorLine message={failure} />}
          {question && (
            <PillButton
              variant="text"
              title={t('backup.back')}
              disabled={busy}
              onPress={() => setQuestion(null)}
            />
          )}
        </>
      }
    >
      {content()}
    </Sheet>
  );
}
