import { router, useLocalSearchParams } from 'expo-router';

/** The selected one of a screen's `tabs`, by default the first. It is the route's `tab` parameter, so a link can set it. */
export function useTabParameter<Tab extends string>(tabs: readonly [Tab, ...Tab[]]) {
  const { tab: requestedTab } = useLocalSearchParams();
  return {
    selectedTab: tabs.find((tab) => tab === requestedTab) ?? tabs[0],
    selectTab: (tab: Tab) => router.setParams({ tab }),
  };
}
