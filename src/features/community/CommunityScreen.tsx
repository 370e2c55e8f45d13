import { useHome } from '@/session';

import { useCommunityTab } from './CommunityFrame';
import { FeedTab } from './FeedTab';
import { RoomTab } from './RoomTab';

export function CommunityScreen() {
  const { selectedTab } = useCommunityTab();
  const { projectId } = useHome();
  return selectedTab === 'room' ? <RoomTab key={projectId} /> : <FeedTab key={projectId} />;
}
