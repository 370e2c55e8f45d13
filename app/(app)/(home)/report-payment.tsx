export { ReportPaymentScreen as default } from '@/features/bills/report-form/ReportPaymentScreen';
