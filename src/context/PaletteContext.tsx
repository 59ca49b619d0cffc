import { createContext, useContext, type PropsWithChildren } from "react";
import {
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { useAppSelector } from "../store/hooks";
import { darkColors, lightColors, type Colors } from "../theme/colors";

const PaletteContext = createContext(lightColors);

export function PaletteProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <PaletteContext value={scheme === "dark" ? darkColors : lightColors}>
      {children}
    </PaletteContext>
  );
}

export function useColors(): Colors {
  return useContext(PaletteContext);
}

export function useIsDark(): boolean {
  return useColors() === darkColors;
}

/** Builds the styles of both themes once, and returns the hook that selects between them. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
