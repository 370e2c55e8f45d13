import { StyleSheet, View } from 'react-native';

import { SkeletonBar, SkeletonGroup } from '@/components';

export function ThreadSkeleton() {
  return (
    <View style={styles.thread}>
      <SkeletonGroup>
        <SkeletonBar width="62%" height={44} />
        <View style={styles.ownSide}>
          <SkeletonBar width="70%" height={68} />
        </View>
        <SkeletonBar width="48%" height={44} />
        <SkeletonBar width="66%" height={68} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end' },
  ownSide: { alignItems: 'flex-end' },
});
