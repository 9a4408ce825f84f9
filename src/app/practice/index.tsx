export { PracticeSetupScreen as default } from '../../features/learn';
