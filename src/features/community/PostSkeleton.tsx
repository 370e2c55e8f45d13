import { StyleSheet, View } from 'react-native';

import { Card, SkeletonBar, SkeletonGroup } from '@/components';
import { spacing } from '@/theme';

export function PostSkeleton({ postCount = 1 }: { postCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <SkeletonBar width={44} height={44} />
            <SkeletonBar width="40%" />
          </View>
          <SkeletonBar width="92%" />
          <SkeletonBar width="64%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
