export {
  getVehicle,
  loadVehicles,
  removeVehicle,
  selectVehicles,
  storeVehicle,
  useVehicle,
  useVehicles,
} from './model/vehicles';
export { vehicleIntake, type VehicleIntake } from './model/vehicleIntake';
