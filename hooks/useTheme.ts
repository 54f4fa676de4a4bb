import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLOURS, type Colours } from '@/constants/colours';

/** Provided once at the root, so that a thousand texts do not each listen to the system. */
export const SchemeContext = createContext<keyof typeof COLOURS>('light');

export const useColours = () => COLOURS[useContext(SchemeContext)];

/** Makes a hook for styles that use the theme's colours. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
) {
  const sheets = new Map<Colours, Styles>();
  function sheetFor(colours: Colours) {
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useColours());
  };
}
