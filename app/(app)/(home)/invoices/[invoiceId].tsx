export { InvoiceScreen as default } from '@/features/bills/invoices/InvoiceScreen';
