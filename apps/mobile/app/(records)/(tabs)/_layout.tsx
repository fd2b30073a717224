import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabDock } from '@/components/TabDock';

const TABS = [
  { route: 'index', name: 'today', icon: 'sunny-outline' },
  { route: 'log', name: 'log', icon: 'list-outline' },
  { route: 'progress', name: 'progress', icon: 'analytics-outline' },
  { route: 'tools', name: 'tools', icon: 'calculator-outline' },
  { route: 'learn', name: 'learn', icon: 'book-outline' },
] as const;

export default function MainTabs() {
  const { t } = useTranslation();
  const tabs = TABS.map((tab) => ({ ...tab, title: t(`${tab.name}.title`) }));
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabDock {...bar} tabs={tabs} />}>
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
