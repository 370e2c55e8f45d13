export { FeeHistoryScreen as default } from '@/features/bills/history/FeeHistoryScreen';
