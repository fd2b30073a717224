import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { wallClockOf } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { showDate, showTime, spoken, uses24HourClock } from '@/i18n/format';
import { usePalette } from '@/theme/palette';

import { Typography } from '../Typography';
import { PillButton } from '../PillButton';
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
  const [asking, setAsking] = useState(false);
  const box = [field.box, styles.centred, invalid && field.wrong];

  const text = value || wallClockOf(new Date())[mode];
  function answer(picked: string) {
    setAsking(false);
    if (picked !== value) onChange(picked);
  }
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(toUtc[mode](text)),
    onValueChange: (_event: unknown, instant: Date) => {
      const picked = wallClockOf(instant, 0)[mode];
      answer(picked);
    },
  };

  if (Platform.OS === 'ios' && (value || asking)) {
    // The compact control cannot be empty, and a calendar does not report the day it opened on.
    return (
      <View style={value ? [box, styles.start] : null}>
        <DateTimePicker
          {...picker}
          display={value ? 'compact' : 'inline'}
          accessibilityLabel={label}
          accentColor={tones.accent.ink}
          themeVariant={scheme}
        />
        {!value && (
          <PillButton
            compact
            variant="text"
            title={t('common.today')}
            about={label}
            onPress={() => answer(text)}
          />
        )}
      </View>
    );
  }

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setAsking(true);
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
