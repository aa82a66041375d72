import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '../constants/palettes';

const PaletteContext = createContext<Palette>(lightPalette);

interface PaletteProviderProps extends PropsWithChildren {
  appearance: 'system' | 'light' | 'dark';
}

export function PaletteProvider({ appearance, children }: PaletteProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
