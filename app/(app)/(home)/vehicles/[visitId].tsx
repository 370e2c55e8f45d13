export { VehicleVisitScreen as default } from '@/features/vehicles/VehicleVisitScreen';
