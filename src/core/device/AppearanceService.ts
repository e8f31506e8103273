export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Sets the color scheme of native surfaces, such as pickers and the keyboard. */
  setColorScheme(preference: ColorSchemePreference): void;
}
