import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { wallClockOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { showDate, showTime, spoken, uses24HourClock } from '@/i18n/format';
import { usePalette } from '@/theme/palette';

import { Typography } from '../Typography';
import { Tappable } from '../Tappable';
import { useFieldStyles } from './FieldFrame';
import type { DateTimeInputProps } from './date-time-props';

// The picker works in UTC, since the engine and the system can disagree about any other zone's past.
const toUtc = {
  date: (date: string) => `${date}T12:00Z`,
  time: (time: string) => `2024-01-17T${time}Z`,
};

/** The system's picker: a dialog on Android, the compact control on iOS. It hides no dates. */
export function DateTimeInput({ mode, label, value, invalid, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const { scheme, tones } = usePalette();
  const box = [field.box, styles.centred, invalid && field.wrong];

  const text = value || wallClockOf(new Date())[mode];
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(toUtc[mode](text)),
    onValueChange: (_event: unknown, instant: Date) => {
      const picked = wallClockOf(instant, 0)[mode];
      if (picked !== value) onChange(picked);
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
    else DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock });
  }
  const shown = value ? (mode === 'date' ? showDate : showTime)(value) : t('common.notSet');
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
