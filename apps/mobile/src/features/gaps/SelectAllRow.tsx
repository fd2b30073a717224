import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { HStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';

/** What the button would do. Null if it would change nothing. */
export type TickAction = 'tick' | 'untick' | null;

interface SelectAllRowProps {
  title: string;
  /** It stands for one day, not the whole list. */
  forDay?: boolean;
  action: TickAction;
  onTick: (on: boolean) => void;
}

export function SelectAllRow({ title, forDay, action, onTick }: SelectAllRowProps) {
  const { t } = useTranslation();
  return (
    <HStack style={styles.row}>
      <Typography role={forDay ? 'heading' : undefined} variant="strong">
        {title}
      </Typography>
      <PillButton
        compact
        variant={forDay ? 'text' : 'outlined'}
        title={t(action === 'untick' ? 'doses.untickAll' : 'gaps.selectAll')}
        about={forDay ? title : t('gaps.allDays')}
        disabled={!action}
        onPress={() => onTick(action === 'tick')}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
