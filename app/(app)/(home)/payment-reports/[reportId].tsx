export { PaymentReportScreen as default } from '@/features/bills/reports/PaymentReportScreen';
