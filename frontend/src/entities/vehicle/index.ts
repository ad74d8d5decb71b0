export {
  getVehicle,
  loadVehicles,
  removeVehicle,
  storeVehicle,
  useVehicle,
  useVehicles,
} from './model/vehicles';
