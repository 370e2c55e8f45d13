export { VehicleVisitsScreen as default } from '@/features/vehicles/VehicleVisitsScreen';
