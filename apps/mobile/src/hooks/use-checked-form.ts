import { zodResolver } from '@hookform/resolvers/zod';
import type { Accepted, Command } from '@treatment-log/domain';
import { useEffect, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';

import { describeIssue } from '@/i18n/problems';

import { useSaving } from './use-saving';

/** Compiling a schema costs more than it saves when the schema checks one value. */
const USED_ONCE = { jitless: true };

/** What a page or sheet needs to know about the form in it. */
export interface FormStatus {
  dirty: boolean;
  busy: boolean;
  /** Save was pressed, and some field is still wrong. */
  blocked: boolean;
  failure: string | null;
  /** Saved, or its record deleted: there is nothing left to do here. */
  finished: boolean;
}

/**
 * A form checked by zod. The schema is built from the current values, so a rule that involves two
 * fields is still one field's own rule, and shows while others are wrong.
 */
export function useCheckedForm<Values extends FieldValues, Output>(
  defaults: Values,
  schemaFor: (values: Values) => z.ZodType<Output, Values>,
) {
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaults as DefaultValues<Values>,
    mode: 'onTouched',
    resolver: (current, context, options) =>
      zodResolver(schemaFor(current), { error: describeIssue })(current, context, options),
  });
  const { control, trigger, formState } = form;
  const values = useWatch({ control }) as Values;
  const { busy, failure, save } = useSaving();
  const [finished, setFinished] = useState(false);
  const finish = () => setFinished(true);

  // An edit to one field can put another right.
  const wrongFields = Object.keys(formState.errors).join();
  useEffect(() => {
    if (wrongFields) void trigger(wrongFields.split(',') as Path<Values>[]);
  }, [values, wrongFields, trigger]);

  const blocked = formState.submitCount > 0 && wrongFields !== '';
  const status: FormStatus = { dirty: formState.isDirty, busy, blocked, failure, finished };
  return {
    ...form,
    values,
    status,
    finish,
    /** Sets a value as the user's own change, for a control that is not bound to its field. */
    edit: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) =>
      form.setValue(name, value, { shouldDirty: true }),
    save: (command: Command, onSaved?: (saved: Accepted) => void) =>
      save(command, (saved) => {
        onSaved?.(saved);
        finish();
      }),
    /** The checked values, or undefined while any field is wrong. */
    output: schemaFor(values).safeParse(values, USED_ONCE).data,
  };
}
