import { useTranslation } from 'react-i18next';

import { PillButton } from '../PillButton';
import { Sheet, type SheetProps } from '../Sheet';
import { Typography } from '../Typography';

interface DiscardProps {
  onStay: () => void;
  onDiscard: () => void;
}

/** The question as the contents of a sheet, so that one that is already open can ask it. */
export function useDiscardQuestion({ onStay, onDiscard }: DiscardProps): SheetProps {
  const { t } = useTranslation();
  return {
    title: t('common.discardTitle'),
    onClose: onStay,
    children: <Typography tone="neutral">{t('common.discardMessage')}</Typography>,
    footer: (
      <>
        <PillButton title={t('common.keepEditing')} onPress={onStay} />
        <PillButton
          title={t('common.discard')}
          variant="outlined"
          tone="danger"
          onPress={onDiscard}
        />
      </>
    ),
  };
}

export function DiscardSheet(props: DiscardProps) {
  return <Sheet {...useDiscardQuestion(props)} />;
}
