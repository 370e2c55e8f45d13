export { OfficeChatScreen as default } from '@/features/chat/OfficeChatScreen';
