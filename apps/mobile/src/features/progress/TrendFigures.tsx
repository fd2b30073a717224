import { summarise, type TrendLine } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { BigFigure } from '@/components/BigFigure';
import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { showNumber, showSigned } from '@/i18n/format';
import { usePalette } from '@/theme/palette';

import { lineLook } from './line-look';

interface TrendFiguresProps {
  line: TrendLine;
  unit: string;
}

/** One line's min, max, average and change, under its key when there are two. */
export function TrendFigures({ line, unit }: TrendFiguresProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const summary = summarise(line.points);
  if (!summary) return null;
  return (
    <VStack>
      {line.name !== 'value' && (
        <HStack>
          <Svg width={26} height={4}>
            <Line {...lineLook(line, palette)} x1={0} x2={26} y1={2} y2={2} />
          </Svg>
          <Typography variant="strong">{t(`metrics.${line.name}`)}</Typography>
        </HStack>
      )}
      <HStack gap="md">
        {(['min', 'max', 'average', 'change'] as const).map((stat) => (
          <View key={stat} accessible style={styles.figure}>
            <Typography variant="caption">{t(`progress.stats.${stat}`)}</Typography>
            <BigFigure
              variant="heading"
              value={(stat === 'change' ? showSigned : showNumber)(summary[stat])}
              unit={unit}
            />
          </View>
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '45%' } });
