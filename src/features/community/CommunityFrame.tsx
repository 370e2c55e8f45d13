import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedTabs, TabScreen, useTabParameter } from '@/components';
import { spacing } from '@/theme';

export function useCommunityTab() {
  return useTabParameter(['feed', 'room']);
}

interface CommunityFrameProps {
  updatedAt: number | undefined;
  children: ReactNode;
}

export function CommunityFrame({ updatedAt, children }: CommunityFrameProps) {
  const { t } = useTranslation();
  const { selectedTab, selectTab } = useCommunityTab();
  return (
    <TabScreen title={t('common.tabs.community')} updatedAt={updatedAt}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={[
            { value: 'room', label: t('community.tabs.room') },
            { value: 'feed', label: t('community.tabs.feed') },
          ]}
          selectedValue={selectedTab}
          onSelect={selectTab}
        />
      </View>
      {children}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
