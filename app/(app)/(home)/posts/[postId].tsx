export { PostScreen as default } from '@/features/community/post/PostScreen';
