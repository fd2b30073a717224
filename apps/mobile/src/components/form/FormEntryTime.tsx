import { dateOf, timeOf } from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PickedTime } from '@/hooks/field-schemas';
import { useNow } from '@/hooks/use-now';

import { HStack, VStack } from '../Stacks';
import { ErrorLine } from '../ErrorLine';
import { DateTimeField } from '../fields/DateTimeField';
import { useBinding, type Binding } from './use-binding';

interface FormEntryTimeProps<Values extends FieldValues, Output> extends Binding<
  Values,
  PickedTime,
  Output
> {
  /** The time of the entry being edited. A new entry follows the clock until one is picked. */
  stored?: string;
}

const NARROWEST = { date: 164, time: 132 };

export function FormEntryTime<Values extends FieldValues, Output>(
  props: FormEntryTimeProps<Values, Output>,
) {
  const { t } = useTranslation();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const { value, error, pick } = useBinding<Values, PickedTime, Output>(props);
  const untouched = { date: dateOf(props.stored ?? now), time: timeOf(props.stored ?? now) };
  const shown = value ?? untouched;

  function change(part: 'date' | 'time', text: string) {
    const next = { ...shown, [part]: text };
    // Back at the stored time counts as untouched, which keeps its exact instant.
    const asStored = props.stored && next.date === untouched.date && next.time === untouched.time;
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
      {error && <ErrorLine message={error} />}
    </VStack>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
