import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedTabs, TabScreen } from '@/components';
import { spacing } from '@/theme';

interface CommunityFrameProps {
  tab: 'room' | 'feed';
  updatedAt: number | undefined;
  children: ReactNode;
}

export function CommunityFrame({ tab, updatedAt, children }: CommunityFrameProps) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.community')} updatedAt={updatedAt}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={[
            { value: 'room', label: t('community.tabs.room') },
            { value: 'feed', label: t('community.tabs.feed') },
          ]}
          selectedValue={tab}
          onSelect={(selectedTab) => router.setParams({ tab: selectedTab })}
        />
      </View>
      {children}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
