/** Types `generated/assets.js`, which the pipeline writes and git ignores. */
declare module '*/generated/assets' {
  /** Changes whenever the bytes of the content database do. */
  export const contentHash: string;
  export const contentDatabaseAssetId: number;
  export const audioRecordings: import('./src/services/audio-player').AudioRecordings;
}
