import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { palette } from './theme';
import { typeface } from './typeface';

const { accent, accentWash, deepAccent, line, muted, scrim, text, wash, white } = palette;

export const paperTheme: MD3Theme = {
    ...DefaultTheme,
    fonts: configureFonts({ config: { fontFamily: typeface } }),
    colors: {
        ...DefaultTheme.colors,
        primary: accent,
        primaryContainer: accentWash,
        onPrimaryContainer: deepAccent,
        secondary: text,
        secondaryContainer: wash,
        onSecondaryContainer: text,
        tertiary: deepAccent,
        tertiaryContainer: accentWash,
        onTertiaryContainer: deepAccent,
        background: white,
        onBackground: text,
        surface: white,
        onSurface: text,
        surfaceVariant: wash,
        onSurfaceVariant: muted,
        inverseSurface: text,
        inverseOnSurface: white,
        inversePrimary: accentWash,
        outline: muted,
        outlineVariant: line,
        error: accent,
        backdrop: scrim,
        elevation: { level0: 'transparent', level1: white, level2: white, level3: white, level4: white, level5: white }
    }
};
