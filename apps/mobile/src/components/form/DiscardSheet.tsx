import { useTranslation } from 'react-i18next';

import { VStack } from '../Stacks';
import { Typography } from '../Typography';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';

interface DiscardSheetProps {
  onStay: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ onStay, onDiscard }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.discardTitle')} onClose={onStay}>
      <Typography tone="neutral">{t('common.discardMessage')}</Typography>
      <VStack>
        <PillButton title={t('common.keepEditing')} onPress={onStay} />
        <PillButton
          title={t('common.discard')}
          variant="outlined"
          tone="danger"
          onPress={onDiscard}
        />
      </VStack>
    </Sheet>
  );
}
