import type { Command } from '@treatment-log/domain';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { ErrorLine } from '@/components/ErrorLine';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { useSaving } from '@/hooks/use-saving';

import { offerUndo } from './feedback';

interface Removal {
  title?: string;
  command: Command;
  /** What the undo bar says. */
  done?: string;
}

interface DeleteButtonProps extends PropsWithChildren {
  title: string;
  message: string;
  removal: Removal;
  /** A way that keeps more, offered first. */
  gentler?: false | Removal;
  onDeleted: () => void;
}

function DeleteSheet(props: DeleteButtonProps & { onClose: () => void }) {
  const { title, message, removal, gentler, onDeleted, onClose, children } = props;
  const { t } = useTranslation();
  const { busy, failure, save } = useSaving();
  const run = ({ command, done }: Removal) =>
    save(command, (saved) => {
      onClose();
      if (done) offerUndo(done, saved);
      onDeleted();
    });
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography tone="neutral">{message}</Typography>
      {children}
      {failure && <ErrorLine message={failure} />}
      <VStack>
        {gentler && (
          <PillButton
            title={gentler.title ?? ''}
            variant="outlined"
            disabled={busy}
            onPress={() => run(gentler)}
          />
        )}
        <PillButton
          title={removal.title ?? t('common.delete')}
          tone="danger"
          busy={busy}
          onPress={() => run(removal)}
        />
        <PillButton title={t('common.cancel')} variant="text" disabled={busy} onPress={onClose} />
      </VStack>
    </Sheet>
  );
}

/** Every delete: a confirmation, the save, then five seconds to undo. */
export function DeleteButton(props: DeleteButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        title={t('common.delete')}
        variant="outlined"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
