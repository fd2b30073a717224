import { subjectToShow, trendOf, trendShortfall, type TrendSubject } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { NoTrend } from './NoTrend';
import { SubjectSheet } from './SubjectSheet';
import { subjectName } from './trend-words';
import { TrendChart } from './TrendChart';
import { TrendFigures } from './TrendFigures';

interface TrendPanelProps {
  days: number;
}

export function TrendPanel({ days }: TrendPanelProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const [picked, setPicked] = useState<TrendSubject | null>(null);
  const [choosing, setChoosing] = useState(false);
  const subject = subjectToShow(records, picked);
  const name = subjectName(subject);
  const trend = trendOf(records, subject, days, useToday());
  const shortfall = trendShortfall(records, subject, trend);

  return (
    <Panel>
      <HStack>
        <View style={styles.titles}>
          <Typography role="heading" variant="heading">
            {name}
          </Typography>
          {'metric' in subject && subject.metric === 'hydration' && (
            <Typography variant="caption">{t('progress.perDay')}</Typography>
          )}
        </View>
        <PillButton
          title={t('progress.choose')}
          about={t('progress.subject')}
          variant="outlined"
          compact
          onPress={() => setChoosing(true)}
        />
      </HStack>
      {shortfall ? (
        <NoTrend subject={subject} shortfall={shortfall} />
      ) : (
        <>
          <TrendChart trend={trend} name={name} />
          {trend.lines.map((line) => (
            <TrendFigures key={line.name} line={line} unit={t(`units.${trend.unit}`)} />
          ))}
        </>
      )}
      {choosing && (
        <SubjectSheet
          subject={subject}
          onClose={() => setChoosing(false)}
          onPick={(next) => {
            setPicked(next);
            setChoosing(false);
          }}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ titles: { flexGrow: 1, flexShrink: 1 } });
