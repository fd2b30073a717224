import type { Occurrence } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/fields/TickBox';
import { PillButton } from '@/components/PillButton';
import { HStack, VStack } from '@/components/Stacks';
import { asLines, showAmount } from '@/i18n/format';

export interface DoseTick {
  /** Its place in the sheet's list of ticks. */
  place: number;
  occurrence: Occurrence;
  ticked: boolean;
  fact: string | null;
  warning?: string | null;
}

interface DoseTicksProps {
  doses: DoseTick[];
  onTick: (places: number[], on: boolean) => void;
}

/** The doses of one time, each of which can be left out. */
export function DoseTicks({ doses, onTick }: DoseTicksProps) {
  const { t } = useTranslation();
  const all = doses.map(({ place }) => place);
  return (
    <VStack gap="xs">
      {doses.map(({ place, occurrence, ticked, fact, warning }) => (
        <TickBox
          key={place}
          label={occurrence.treatment.name}
          detail={asLines(showAmount(occurrence), fact)}
          hint={warning ?? undefined}
          hintTone="warning"
          value={ticked}
          onChange={(on) => onTick([place], on)}
        />
      ))}
      {doses.filter(({ ticked }) => ticked).length > 2 && (
        <HStack>
          <PillButton
            compact
            variant="text"
            title={t('doses.untickAll')}
            onPress={() => onTick(all, false)}
          />
        </HStack>
      )}
    </VStack>
  );
}
