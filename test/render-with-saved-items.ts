import type { ExportData } from '../src/domain/saved-items/export-format';
import { renderApp } from './render-app';
import { createExportData } from './saved-item-factories';

/** Launches the app at `url` with `data` already stored. */
export function renderWithSavedItems(url: string, data: Partial<ExportData>) {
  return renderApp(url, {
    seedUserData: ({ exports, settings }) =>
      exports.importData(createExportData({ settings: settings.getValue(), ...data })),
  });
}
