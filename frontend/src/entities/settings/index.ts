export {
  getSettings,
  loadSettings,
  saveSettings,
  serverAccessOf,
  useSettings,
  type Settings,
} from './model/settings';
