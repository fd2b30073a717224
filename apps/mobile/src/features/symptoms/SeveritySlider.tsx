import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { HStack } from '@/components/Stacks';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { RoundButton } from '@/components/RoundButton';
import { usePalette } from '@/theme/palette';
import { SIZE } from '@/theme/tokens';

const LOWEST = 0;
const HIGHEST = 10;

interface SeveritySliderProps {
  value: number;
  onChange: (severity: number) => void;
}

/** The phones' slider ignores `aria-*`, and the browser's ignores `accessibilityValue`. */
const describe = (label: string, now: number, text: string) =>
  Platform.OS === 'web'
    ? {
        'aria-label': label,
        'aria-valuemin': LOWEST,
        'aria-valuemax': HIGHEST,
        'aria-valuenow': now,
        'aria-valuetext': text,
      }
    : { accessibilityLabel: label, accessibilityValue: { min: LOWEST, max: HIGHEST, now, text } };

/** The buttons are also the keyboard's way in: a browser gives the slider none. */
export function SeveritySlider({ value, onChange }: SeveritySliderProps) {
  const { t } = useTranslation();
  const { line, tones } = usePalette();
  const moveTo = (next: number) => onChange(Math.min(HIGHEST, Math.max(LOWEST, Math.round(next))));
  const spokenValue = t('symptoms.severityOf', { severity: String(value) });
  return (
    <FieldFrame label={t('symptoms.severity')}>
      <HStack aria-live="polite">
        <BigFigure value={String(value)} unit={t('units.severity')} />
      </HStack>
      <HStack gap="md">
        <RoundButton
          repeatable
          icon="remove"
          variant="field"
          label={t('symptoms.lower')}
          onPress={() => moveTo(value - 1)}
        />
        <Slider
          {...describe(t('symptoms.severity'), value, spokenValue)}
          minimumValue={LOWEST}
          maximumValue={HIGHEST}
          step={1}
          tapToSeek
          value={value}
          onValueChange={moveTo}
          minimumTrackTintColor={tones.accent.ink}
          maximumTrackTintColor={line}
          thumbTintColor={tones.accent.ink}
          style={styles.slider}
        />
        <RoundButton
          repeatable
          icon="add"
          variant="field"
          label={t('symptoms.raise')}
          onPress={() => moveTo(value + 1)}
        />
      </HStack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: SIZE.touch } });
