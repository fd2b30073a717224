import { dateSchema, type LocalDate } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { MonthCalendar } from '@/features/calendar/MonthCalendar';
import type { CalendarProps } from '@/features/calendar/WeekRow';
import { showDate } from '@/i18n/format';

interface DatePickerSheetProps extends CalendarProps {
  chosen: LocalDate;
  last: LocalDate;
  onClose: () => void;
}

/** A month to tap a day in, and a field for a date that is many months away. */
export function DatePickerSheet({ chosen, onPick, onClose, ...days }: DatePickerSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(chosen);
  const [within, setWithin] = useState(chosen);
  const isReachable = (date: string) => dateSchema.safeParse(date).success && date <= days.last;

  function show(date: LocalDate) {
    onPick(date);
    onClose();
  }
  return (
    <Sheet
      title={t('today.pickDate')}
      onClose={onClose}
      footer={
        typed !== chosen &&
        isReachable(typed) && (
          <PillButton
            title={t('today.showDate', { date: showDate(typed) })}
            onPress={() => show(typed)}
          />
        )
      }
    >
      <DateTimeField
        mode="date"
        label={t('common.date')}
        hint={!isReachable(typed) && t('today.reach', { date: showDate(days.last) })}
        value={typed}
        onChange={(date) => {
          setTyped(date);
          if (isReachable(date)) setWithin(date);
        }}
      />
      <MonthCalendar {...days} chosen={typed} within={within} onTurn={setWithin} onPick={show} />
    </Sheet>
  );
}
