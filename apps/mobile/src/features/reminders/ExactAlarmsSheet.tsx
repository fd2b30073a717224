import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';

import { allowExactAlarms, settleExactAlarms, useExactAlarmsRequest } from './exact-alarms';

/** Asks once, as soon as reminders are on and allowed, where Android would otherwise delay them. */
export function ExactAlarmsSheet() {
  const { t } = useTranslation();
  // It closes even if the answer cannot be saved.
  const [answered, setAnswered] = useState(false);
  if (useExactAlarmsRequest() !== 'first' || answered) return null;

  const answerWith = (action: () => Promise<void>) => () => {
    setAnswered(true);
    void action();
  };
  const decline = answerWith(settleExactAlarms);
  return (
    <Sheet
      title={t('reminders.onTime.title')}
      onClose={decline}
      footer={
        <>
          <PillButton title={t('reminders.onTime.open')} onPress={answerWith(allowExactAlarms)} />
          <PillButton variant="text" title={t('reminders.onTime.decline')} onPress={decline} />
        </>
      }
    >
      <Typography>{t('reminders.onTime.message')}</Typography>
    </Sheet>
  );
}
