export { PracticeScreen as default } from '../../features/learn';
