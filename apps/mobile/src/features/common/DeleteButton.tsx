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

/** Every delete: a confirmation, the save, then five seconds to undo. */
export function DeleteButton({
  title,
  message,
  removal,
  gentler,
  onDeleted,
  children,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { busy, failure, save } = useSaving();
  const close = () => setAsking(false);
  const run = ({ command, done }: Removal) =>
    save(command, (saved) => {
      close();
      if (done) offerUndo(done, saved);
      onDeleted();
    });

  return (
    <>
      <PillButton
        title={t('common.delete')}
        variant="outlined"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={title} onClose={close}>
          <Typography tone="neutral">{message}</Typography>
          {children}
          {failure && <ErrorLine message={failure} />}
          <VStack>
            {gentler && (
              <PillButton
                title={gentler.title ?? ''}
                variant="outlined"
                onPress={() => run(gentler)}
              />
            )}
            <PillButton
              title={removal.title ?? t('common.delete')}
              tone="danger"
              busy={busy}
              onPress={() => run(removal)}
            />
            <PillButton title={t('common.cancel')} variant="text" onPress={close} />
          </VStack>
        </Sheet>
      )}
    </>
  );
}
