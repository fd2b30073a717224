import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { TabPage } from '@/features/common/TabPage';

import { TOOLS } from './tool-list';

export function ToolsTab() {
  const { t } = useTranslation();
  return (
    <TabPage label={t('tools.label')} title={t('tools.title')}>
      <Panel variant="rows">
        {TOOLS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`tools.${name}.title`)}
            captions={[t(`tools.${name}.caption`)]}
            onPress={() => router.navigate({ pathname: '/tools/[tool]', params: { tool: name } })}
          />
        ))}
      </Panel>
      <Typography variant="caption">{t('common.disclaimer')}</Typography>
    </TabPage>
  );
}
