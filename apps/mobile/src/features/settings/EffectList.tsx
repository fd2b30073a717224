import type { ImportEffect, Records } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { useToday } from '@/hooks/use-now';

import { listDetails } from './effect-details';
import { describeEffect } from './effect-words';

const AT_FIRST = 6;
const AT_A_TIME = 100;

interface EffectListProps {
  effect: ImportEffect;
  /** With the records that it would change, each change is named too. */
  ours?: Records;
}

export function EffectList({ effect, ours }: EffectListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [shown, setShown] = useState(AT_FIRST);
  const details = ours ? listDetails(effect, ours, today) : [];
  const more = Math.min(AT_A_TIME, details.length - shown);
  return (
    <VStack>
      <Typography variant="caption" tone="plain">
        {describeEffect(effect).join('\n') || t('backup.noEffect')}
      </Typography>
      {details
        .slice(0, shown)
        .map((detail) => detail())
        .map(({ title, text }, index) => (
          <View key={index}>
            <Typography variant="label">{title}</Typography>
            <Typography variant="caption">{text}</Typography>
          </View>
        ))}
      {more > 0 && (
        <PillButton
          compact
          variant="text"
          title={t('backup.details.more', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </VStack>
  );
}
