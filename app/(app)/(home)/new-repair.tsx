export { NewRepairScreen as default } from '@/features/repairs/form/NewRepairScreen';
