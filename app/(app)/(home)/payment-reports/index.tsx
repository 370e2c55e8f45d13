export { PaymentReportsScreen as default } from '@/features/bills/reports/PaymentReportsScreen';
