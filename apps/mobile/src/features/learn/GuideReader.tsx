import { useTranslation } from 'react-i18next';

import { HStack, VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { StackPage } from '@/components/StackPage';
import { StatusBadge } from '@/components/StatusBadge';
import { MissingRecord } from '@/features/common/MissingRecord';
import { showFullDate } from '@/i18n/format';

import { GuideBody } from './GuideBody';
import { GUIDES, regulatoryBadge } from './library';

interface GuideReaderProps {
  id: string;
}

export function GuideReader({ id }: GuideReaderProps) {
  const { t } = useTranslation();
  const guide = GUIDES.find((known) => known.id === id);
  if (!guide) return <MissingRecord />;
  return (
    <StackPage title={t('learn.guideTitle')}>
      <VStack>
        <Typography variant="label" tone="neutral">
          {t(`learn.categories.${guide.category}`)}
        </Typography>
        <Typography role="heading" variant="title">
          {guide.title}
        </Typography>
        <HStack>
          <StatusBadge label={t(`learn.evidence.${guide.evidence}`)} tone="accent" />
          <StatusBadge {...regulatoryBadge(guide)} />
        </HStack>
        <Typography variant="caption">
          {t('learn.reviewed', { date: showFullDate(guide.reviewedAt) })}
        </Typography>
        <Typography variant="caption">{t('learn.provenance')}</Typography>
      </VStack>
      <Panel>
        <GuideBody markdown={guide.body} />
      </Panel>
      <Panel heading={t('learn.references')}>
        {guide.references.map((reference) => (
          <Typography key={reference} variant="caption" selectable>
            {reference}
          </Typography>
        ))}
      </Panel>
      <Notice message={t('learn.disclaimer')} />
    </StackPage>
  );
}
