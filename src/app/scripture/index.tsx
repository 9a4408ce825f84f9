export { ScriptureIndexScreen as default } from '../../features/scripture';
