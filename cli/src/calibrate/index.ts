export { calibrateCommand } from './calibrateCommand';
