export const EXPORT_FAILURE_MESSAGE = 'Export failed, try again';
