export { DrillScreen as default } from '../features/learn';
