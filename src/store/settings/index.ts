export { selectDefaultThreshold, selectSettings, settingsChanged } from './settings-slice';
export { setDefaultThreshold, storedSettings, updateSettings } from './update-settings';
