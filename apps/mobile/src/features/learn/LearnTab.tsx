import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { Typography } from '@/components/Typography';
import { TextBox } from '@/components/fields/TextBox';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { TabPage } from '@/features/common/TabPage';

import { regulatoryBadge } from './library';
import { searchGuides } from './search-guides';

export function LearnTab() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = searchGuides(query);
  const groups = [...new Set(found.map(({ category }) => category))].map((category) => ({
    category,
    guides: found.filter((guide) => guide.category === category),
  }));

  return (
    <TabPage label={t('learn.label')} title={t('learn.title')}>
      <TextBox
        label={t('learn.search')}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {groups.map(({ category, guides }) => (
        <Panel key={category} heading={t(`learn.categories.${category}`)} variant="rows">
          {guides.map((guide) => (
            <ListRow
              key={guide.id}
              title={guide.title}
              captions={[t(`learn.evidence.${guide.evidence}`)]}
              badges={[regulatoryBadge(guide)]}
              onPress={() =>
                router.navigate({ pathname: '/guides/[id]', params: { id: guide.id } })
              }
            />
          ))}
        </Panel>
      ))}
      {groups.length === 0 && (
        <BlankState
          icon="search-outline"
          title={t('learn.noMatchTitle')}
          message={t('learn.noMatchMessage')}
        />
      )}
      <Typography variant="caption">{t('learn.provenance')}</Typography>
    </TabPage>
  );
}
