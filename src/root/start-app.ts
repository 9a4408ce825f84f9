import { loadAsync as loadFonts } from 'expo-font';

import { type Content, loadContent } from '../content/content';
import { createDefaultSettings } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { FONT_ASSETS } from '../ui/theme/font-assets';
import { openUserData, type UserData } from '../user-data/user-data';

export interface Stores {
  content: Content;
  userData: UserData;
}

/** Loads what the first screen needs. A failure leaves the user database closed, so the call can be retried. */
export async function startApp(services: Services): Promise<Stores> {
  const [contentDatabase] = await Promise.all([services.openContentDatabase(), loadFonts(FONT_ASSETS)]);
  const content = loadContent(contentDatabase);
  const deckIds = content.documents.filter((document) => document.hasDeck).map((document) => document.id);
  return { content, userData: await openUserData(services, createDefaultSettings(deckIds)) };
}
