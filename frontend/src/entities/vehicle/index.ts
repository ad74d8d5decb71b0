export {
  getVehicle,
  loadVehicles,
  storeVehicle,
  useVehicle,
  useVehicles,
} from './model/vehicles';
