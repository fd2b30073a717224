import { useTranslation } from 'react-i18next';

import { Pile } from '../Cluster';
import { Copy } from '../Copy';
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
      <Copy tone="neutral">{t('common.discardMessage')}</Copy>
      <Pile>
        <PillButton title={t('common.keepEditing')} onPress={onStay} />
        <PillButton
          title={t('common.discard')}
          variant="outlined"
          tone="danger"
          onPress={onDiscard}
        />
      </Pile>
    </Sheet>
  );
}
