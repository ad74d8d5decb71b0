export {
  getSettings,
  loadSettings,
  restoreSettings,
  saveSettings,
  settingsToBackUp,
  serverAccessOf,
  useSettings,
  type Settings,
} from './model/settings';
