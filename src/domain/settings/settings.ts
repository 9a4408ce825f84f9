import { array, boolean, type InferType, number, object, string } from 'yup';

import { TRANSLATIONS } from '../scripture/verse';

export const THEME_PREFERENCES = ['system', 'light', 'sepia', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const FONT_SCALE_RANGE = { min: 0.8, max: 1.6, step: 0.1 };
export const NEW_PER_DAY_RANGE = { min: 0, max: 50, step: 1 };

export const settingsSchema = object({
  translation: string().oneOf(TRANSLATIONS).required(),
  fontScale: number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max).required(),
  theme: string().oneOf(THEME_PREFERENCES).required(),
  reminderOn: boolean().required(),
  reminderTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time in the form HH:MM')
    .required(),
  newPerDay: number().integer().min(NEW_PER_DAY_RANGE.min).max(NEW_PER_DAY_RANGE.max).required(),
  enabledDecks: array(string().required()).required(),
});

export type Settings = InferType<typeof settingsSchema>;

export function createDefaultSettings(deckIds: string[]): Settings {
  return {
    translation: 'BLB',
    fontScale: 1,
    theme: 'system',
    reminderOn: false,
    reminderTime: '08:00',
    newPerDay: 10,
    enabledDecks: deckIds,
  };
}
