export { ReceiptScreen as default } from '@/features/bills/receipts/ReceiptScreen';
