import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateOf, instantOf, noonOf, timeOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { showDate, spoken } from '@/i18n/format';
import { usePalette } from '@/theme/palette';

import { Typography } from '../Typography';
import { Tappable } from '../Tappable';
import { useFieldStyles } from './FieldFrame';
import type { DateTimeInputProps } from './date-time-props';

// No clock changes on this day, so the picker can show any time of day on it.
const STEADY_DAY = '2024-01-17';

/** The system's picker: a dialog on Android, the compact control on iOS. It hides no dates. */
export function DateTimeInput({ mode, label, value, invalid, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const { scheme, tones } = usePalette();
  const box = [field.box, styles.centred, invalid && field.wrong];

  const toText = mode === 'date' ? dateOf : timeOf;
  const text = value || toText(new Date());
  const picker = {
    mode,
    value: mode === 'date' ? noonOf(text) : instantOf(STEADY_DAY, text),
    onValueChange: (_event: unknown, picked: Date) => {
      if (toText(picked) !== value) onChange(toText(picked));
    },
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[box, styles.start]}>
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={tones.accent.ink}
          themeVariant={scheme}
        />
      </View>
    );
  }

  function open() {
    Keyboard.dismiss();
    // The compact control cannot be empty, so it appears once there is a value to change.
    if (Platform.OS === 'ios') onChange(text);
    else DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  }
  const shown = value && mode === 'date' ? showDate(value) : value || t('common.notSet');
  return (
    <Tappable aria-label={spoken(label, shown)} onPress={open} style={box}>
      <Typography tone={value ? 'plain' : 'neutral'}>{shown}</Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  start: { alignItems: 'flex-start' },
});
