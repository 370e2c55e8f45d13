import { useLocalSearchParams } from 'expo-router';

import { useHome } from '@/session';

import { FeedTab } from './FeedTab';
import { RoomTab } from './RoomTab';

export function CommunityScreen() {
  const { tab } = useLocalSearchParams();
  const { projectId } = useHome();
  return tab === 'room' ? <RoomTab key={projectId} /> : <FeedTab key={projectId} />;
}
