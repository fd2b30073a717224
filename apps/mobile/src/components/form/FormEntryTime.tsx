import type { EntryTime, WallClock } from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';

import { EntryTimeField } from '../fields/EntryTimeField';
import { useBinding, type Binding } from './use-binding';

interface FormEntryTimeProps<Values extends FieldValues, Output> extends Binding<
  Values,
  WallClock | null,
  Output
> {
  stored?: EntryTime;
}

export function FormEntryTime<Values extends FieldValues, Output>(
  props: FormEntryTimeProps<Values, Output>,
) {
  const { value, error, pick } = useBinding<Values, WallClock | null, Output>(props);
  return <EntryTimeField value={value} stored={props.stored} error={error} onChange={pick} />;
}
