import { useTranslation } from 'react-i18next';

import { Cluster, Pile } from '@/components/Cluster';
import { Copy } from '@/components/Copy';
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
      <Pile>
        <Copy variant="label" tone="neutral">
          {t(`learn.categories.${guide.category}`)}
        </Copy>
        <Copy role="heading" variant="title">
          {guide.title}
        </Copy>
        <Cluster>
          <StatusBadge label={t(`learn.evidence.${guide.evidence}`)} tone="accent" />
          <StatusBadge {...regulatoryBadge(guide)} />
        </Cluster>
        <Copy variant="caption">
          {t('learn.reviewed', { date: showFullDate(guide.reviewedAt) })}
        </Copy>
        <Copy variant="caption">{t('learn.provenance')}</Copy>
      </Pile>
      <Panel>
        <GuideBody markdown={guide.body} />
      </Panel>
      <Panel heading={t('learn.references')}>
        {guide.references.map((reference) => (
          <Copy key={reference} variant="caption" selectable>
            {reference}
          </Copy>
        ))}
      </Panel>
      <Notice message={t('learn.disclaimer')} />
    </StackPage>
  );
}
