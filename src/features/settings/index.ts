export { AboutScreen } from './about-screen';
export { AppearanceControls } from './appearance-controls';
export { SettingsScreen } from './settings-screen';
