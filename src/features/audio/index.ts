export { AudioProvider } from './audio-provider';
export { ListenButton, PlayButton } from './listen-buttons';
export { ListenChip } from './listen-chip';
export { PlayerScreen } from './player-screen';
