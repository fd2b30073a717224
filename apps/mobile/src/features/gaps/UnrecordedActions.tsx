import {
  asScheduled,
  groupBy,
  leaveUnrecorded,
  recordMany,
  type Accepted,
  type Occurrence,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorLine } from '@/components/ErrorLine';
import { goBack } from '@/components/go-back';
import { PillButton } from '@/components/PillButton';
import { HStack } from '@/components/Stacks';
import { offerUndo } from '@/features/common/feedback';
import { announceRecorded } from '@/features/doses/announce';
import { CountOverride } from '@/features/doses/CountOverride';
import { useSaving } from '@/hooks/use-saving';

interface UnrecordedActionsProps {
  listed: Occurrence[];
  ticked: Occurrence[];
  canLeave?: boolean;
  onSaved: () => void;
}

const takeOnTime = (occurrences: Occurrence[], despiteCount: boolean) =>
  recordMany(occurrences.map((one) => asScheduled(one, 'taken', one.at, { despiteCount })));

export function UnrecordedActions({ listed, ticked, canLeave, onSaved }: UnrecordedActionsProps) {
  const { t } = useTranslation();
  const { busy, failure, save } = useSaving({ staysOpen: true });
  const [despiteCount, setDespiteCount] = useState(false);
  const none = ticked.length === 0;
  // If any of a treatment's doses is from before a count, its first is.
  const firsts = [...groupBy(ticked, ({ treatment }) => treatment.id).values()].flatMap((doses) =>
    doses.slice(0, 1),
  );

  function finish(saved: Accepted) {
    if (saved.change.doses) announceRecorded(saved);
    else offerUndo(t('gaps.left'), saved);
    setDespiteCount(false);
    onSaved();
    if (none || ticked.length === listed.length) goBack();
  }
  return (
    <>
      <CountOverride
        saveDespiteCount={none ? undefined : takeOnTime(firsts, true)}
        value={despiteCount}
        onChange={setDespiteCount}
      />
      {failure && <ErrorLine message={failure} />}
      <PillButton
        title={t('gaps.take')}
        disabled={none}
        busy={busy}
        onPress={() => save(takeOnTime(ticked, despiteCount), finish)}
      />
      <HStack gap="xs" style={styles.others}>
        <PillButton
          compact
          variant="text"
          title={t('gaps.skip')}
          disabled={none}
          onPress={() => save(recordMany(ticked.map((one) => asScheduled(one, 'skipped'))), finish)}
        />
        {canLeave && (
          <PillButton
            compact
            variant="text"
            title={t('gaps.leave')}
            onPress={() => save(leaveUnrecorded(none ? listed : ticked), finish)}
          />
        )}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ others: { justifyContent: 'space-evenly' } });
