export { RepairScreen as default } from '@/features/repairs/detail/RepairScreen';
