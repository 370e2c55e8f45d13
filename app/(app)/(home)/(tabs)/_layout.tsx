import { Tabs } from 'expo-router/js-tabs';

import { TabHeaderContext } from '@/components';
import { HomeSwitcher } from '@/features/memberships';
import { TabBar } from '@/shell/TabBar';

const HEADER_CONTROLS = { homeSwitcher: <HomeSwitcher variant="subtitle" />, inboxBell: null };

export default function TabsLayout() {
  return (
    <TabHeaderContext value={HEADER_CONTROLS}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </TabHeaderContext>
  );
}
