export { useShareText } from './use-share-text';
export { useUpdateSettings } from './use-update-settings';
