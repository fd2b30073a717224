import {
  clockOf,
  isFromElsewhere,
  wallClockOf,
  type EntryTime,
  type WallClock,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNow } from '@/hooks/use-now';
import { showUtcOffset } from '@/i18n/format';

import { ErrorLine } from '../ErrorLine';
import { HStack, VStack } from '../Stacks';
import { Typography } from '../Typography';
import { DateTimeField } from './DateTimeField';

interface EntryTimeFieldProps {
  /** Null until the user picks something. */
  value: WallClock | null;
  /** The entry being edited. A new entry follows the clock until a time is picked. */
  stored?: EntryTime;
  error?: string;
  onChange: (value: WallClock | null) => void;
}

const NARROWEST = { date: 160, time: 144 };

/** The date and time of an entry, side by side. */
export function EntryTimeField({ value, stored, error, onChange }: EntryTimeFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const untouched = stored ? clockOf(stored) : wallClockOf(now);
  const shown = value ?? untouched;

  function change(part: 'date' | 'time', text: string) {
    const next = { ...shown, [part]: text };
    // Back at the stored time counts as untouched, which keeps its exact instant.
    const asStored = stored && next.date === untouched.date && next.time === untouched.time;
    onChange(asStored ? null : next);
  }
  return (
    <VStack gap="xs">
      <HStack>
        {(['date', 'time'] as const).map((part) => (
          <View key={part} style={[styles.part, { flexBasis: NARROWEST[part] * fontScale }]}>
            <DateTimeField
              mode={part}
              label={t(`common.${part}`)}
              value={shown[part]}
              invalid={!!error}
              onChange={(text) => change(part, text)}
            />
          </View>
        ))}
      </HStack>
      {stored && isFromElsewhere(stored) && (
        <Typography variant="caption">
          {t('common.enteredElsewhere', { zone: showUtcOffset(stored.utcOffset ?? 0) })}
        </Typography>
      )}
      {error && <ErrorLine message={error} />}
    </VStack>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
