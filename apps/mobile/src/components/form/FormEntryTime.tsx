import {
  clockOf,
  isFromElsewhere,
  wallClockOf,
  type EntryTime,
  type WallClock,
} from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNow } from '@/hooks/use-now';
import { showUtcOffset } from '@/i18n/format';

import { HStack, VStack } from '../Stacks';
import { Typography } from '../Typography';
import { ErrorLine } from '../ErrorLine';
import { DateTimeField } from '../fields/DateTimeField';
import { useBinding, type Binding } from './use-binding';

interface FormEntryTimeProps<Values extends FieldValues, Output> extends Binding<
  Values,
  WallClock | null,
  Output
> {
  /** The entry being edited. A new entry follows the clock until one is picked. */
  stored?: EntryTime;
}

const NARROWEST = { date: 164, time: 132 };

export function FormEntryTime<Values extends FieldValues, Output>(
  props: FormEntryTimeProps<Values, Output>,
) {
  const { t } = useTranslation();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const { value, error, pick } = useBinding<Values, WallClock | null, Output>(props);
  const { stored } = props;
  const untouched = stored ? clockOf(stored) : wallClockOf(now);
  const shown = value ?? untouched;

  function change(part: 'date' | 'time', text: string) {
    const next = { ...shown, [part]: text };
    // Back at the stored time counts as untouched, which keeps its exact instant.
    const asStored = stored && next.date === untouched.date && next.time === untouched.time;
    pick(asStored ? null : next);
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
