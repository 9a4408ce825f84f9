export { PlayerScreen as default } from '../../features/audio';
