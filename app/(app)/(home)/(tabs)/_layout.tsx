import { Tabs } from 'expo-router/js-tabs';

import { TabHeaderContext } from '@/components';
import { HomeSummary } from '@/features/dashboard';
import { HomeSwitcher } from '@/features/memberships';
import { InboxBell } from '@/features/notifications';
import { TabBar } from '@/shell/TabBar';

const HEADER_CONTROLS = {
  homeSwitcher: <HomeSwitcher variant="subtitle" HomeSummary={HomeSummary} />,
  inboxBell: <InboxBell />,
};

export default function TabsLayout() {
  return (
    <TabHeaderContext value={HEADER_CONTROLS}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </TabHeaderContext>
  );
}
