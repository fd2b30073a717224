import { TextBox, type TextBoxProps } from '@/components/fields/TextBox';
import { useBinding } from '@/components/form/use-binding';

import type { CheckedSupply, SupplyControl } from './supply-schema';
import type { Suggestions } from './supply-suggestions';
import type { SupplyValues } from './supply-values';

interface SuggestedTextProps extends Pick<
  TextBoxProps,
  'label' | 'hint' | 'inputMode' | 'autoCorrect'
> {
  control: SupplyControl;
  name: keyof Suggestions;
  suggestions: Suggestions;
}

/** A field that follows the rest of the form until the user types in it. */
export function SuggestedText({ control, name, suggestions, ...box }: SuggestedTextProps) {
  const { value, error, focusTarget, type, leave } = useBinding<
    SupplyValues,
    string | null,
    CheckedSupply
  >({ control, name });
  return (
    <TextBox
      {...box}
      ref={focusTarget}
      value={value ?? suggestions[name]}
      error={error}
      onChange={type}
      onBlur={value ? leave : undefined}
    />
  );
}
