import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from './tokens';

/** The system's theme. By context, so that the app has one listener and not one for each text. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** For a colour that cannot be a class. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
