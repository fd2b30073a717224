import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';

interface SelectAllRowProps {
  title: string;
  /** It stands for one day, not the whole list. */
  forDay?: boolean;
  allTicked: boolean;
  onTick: (on: boolean) => void;
}

export function SelectAllRow({ title, forDay, allTicked, onTick }: SelectAllRowProps) {
  const { t } = useTranslation();
  return (
    <HStack style={styles.row}>
      <Typography role={forDay ? 'heading' : undefined} variant="strong">
        {title}
      </Typography>
      <PillButton
        compact
        variant={forDay ? 'text' : 'outlined'}
        title={t(allTicked ? 'doses.untickAll' : 'gaps.selectAll')}
        about={forDay ? title : t('gaps.allDays')}
        onPress={() => onTick(!allTicked)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
