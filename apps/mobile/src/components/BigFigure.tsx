import { Typography } from './Typography';

interface BigFigureProps {
  value: string;
  unit: string;
  variant?: 'figure' | 'heading';
}

/** A big figure with a small unit. */
export function BigFigure({ value, unit, variant = 'figure' }: BigFigureProps) {
  return (
    <Typography variant={variant}>
      {value}
      <Typography
        variant={variant === 'figure' ? 'body' : 'caption'}
        tone="neutral"
      >{` ${unit}`}</Typography>
    </Typography>
  );
}
