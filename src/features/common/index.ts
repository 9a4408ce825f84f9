export { useShareText } from './use-share-text';
export { useUpdateSettings } from './use-update-settings';
export { LargeTypeProvider } from './large-type-provider';
export { useQuestionTopPadding } from './use-question-top-padding';
