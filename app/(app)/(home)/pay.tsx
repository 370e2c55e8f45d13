export { PayScreen as default } from '@/features/bills/pay/PayScreen';
