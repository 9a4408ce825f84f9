import type { CoverColor } from '../../domain/library/document';

export type ThemeName = 'light' | 'sepia' | 'dark';

const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFDF9',
  surfaceVariant: '#F1EADC',
  /** The selected segment of a control on `surfaceVariant`. */
  surfaceRaised: '#FFFDF9',
  border: '#E4DBCA',
  /** The track of a switch that is off, at a contrast of 3:1. */
  outline: '#948A7B',
  text: '#221D17',
  textSecondary: '#675E52',
  primary: '#8C2B22',
  onPrimary: '#FFFDF9',
  primaryContainer: '#F5E3DD',
  /** Between `primaryContainer` and `primary`, under `text`. */
  primaryMuted: '#E0ADA2',
  /** The accent on a surface of the `text` color, such as the snackbar. */
  primaryInverse: '#E9A08F',
  highlight: '#F6E3A8',
  insertion: '#1D6335',
  insertionBackground: '#E1F0DF',
  deletion: '#A5281F',
  deletionBackground: '#FAE3DF',
  scrim: '#221D1726',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const COLORS: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  sepia: {
    background: '#F1E4C8',
    surface: '#F8EED8',
    surfaceVariant: '#E7D7B5',
    surfaceRaised: '#F8EED8',
    border: '#DAC8A2',
    outline: '#8F7C5C',
    text: '#33271A',
    textSecondary: '#63523C',
    primary: '#84281F',
    onPrimary: '#FFF8E8',
    primaryContainer: '#EBD0B8',
    primaryMuted: '#D6A088',
    primaryInverse: '#E9A08F',
    highlight: '#EBCF7E',
    insertion: '#1B5A30',
    insertionBackground: '#D7E3BC',
    deletion: '#99241B',
    deletionBackground: '#F0CFB9',
    scrim: '#33271A26',
  },
  dark: {
    background: '#16130F',
    surface: '#211D18',
    surfaceVariant: '#2B261F',
    surfaceRaised: '#463E33',
    border: '#383128',
    outline: '#756B5C',
    text: '#EEE6D8',
    textSecondary: '#ABA08F',
    primary: '#E9A08F',
    onPrimary: '#22110D',
    primaryContainer: '#3B2520',
    primaryMuted: '#7A453A',
    primaryInverse: '#8C2B22',
    highlight: '#54431A',
    insertion: '#93D6A4',
    insertionBackground: '#1B3323',
    deletion: '#F4A59B',
    deletionBackground: '#42201C',
    scrim: '#0000004D',
  },
};

export const COVER_BACKGROUNDS: Record<CoverColor, string> = {
  blue: '#27496D',
  red: '#7A2720',
  green: '#2F5546',
  gold: '#7A5A1C',
};

export const COVER_DETAIL_COLORS = { text: '#FBF1DC', rule: '#E3C27A', spine: '#00000033' };

/** The cover colors, lightened to stay visible as small marks on the dark theme. */
export const DARK_DOCUMENT_COLORS: Record<CoverColor, string> = {
  blue: '#84A9D1',
  red: '#DB8A7D',
  green: '#83B7A0',
  gold: '#D0AE68',
};
