import type { Occurrence } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/fields/TickBox';
import { PillButton } from '@/components/PillButton';
import { HStack, VStack } from '@/components/Stacks';
import { showAmount } from '@/i18n/format';

interface DoseTicksProps {
  doses: { occurrence: Occurrence; note?: string | null }[];
  /** By place in `doses`. */
  ticked: boolean[];
  onChange: (ticked: boolean[]) => void;
}

/** The doses of one time, each of which can be left out. */
export function DoseTicks({ doses, ticked, onChange }: DoseTicksProps) {
  const { t } = useTranslation();
  return (
    <VStack gap="xs">
      {doses.map(({ occurrence, note }, place) => (
        <TickBox
          key={occurrence.key}
          label={occurrence.treatment.name}
          detail={showAmount(occurrence)}
          hint={note ?? undefined}
          hintTone="warning"
          value={ticked[place] ?? false}
          onChange={(on) => onChange(ticked.map((was, at) => (at === place ? on : was)))}
        />
      ))}
      {ticked.filter(Boolean).length > 2 && (
        <HStack>
          <PillButton
            compact
            variant="text"
            title={t('doses.untickAll')}
            onPress={() => onChange(ticked.map(() => false))}
          />
        </HStack>
      )}
    </VStack>
  );
}
