import { Copy } from './Copy';

interface BigFigureProps {
  value: string;
  unit: string;
  variant?: 'figure' | 'heading';
}

/** A big figure with a small unit. */
export function BigFigure({ value, unit, variant = 'figure' }: BigFigureProps) {
  return (
    <Copy variant={variant}>
      {value}
      <Copy variant={variant === 'figure' ? 'body' : 'caption'} tone="neutral">{` ${unit}`}</Copy>
    </Copy>
  );
}
