export { useNavigationHandOff } from './ui/useNavigationHandOff';
