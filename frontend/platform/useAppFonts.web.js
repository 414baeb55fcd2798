import { useFonts } from 'expo-font';
import fontAssets from '../theme/fontAssets';

// Redeclaring a font that the served page already declares would make its text blink.
const declaredFamilies = new Set(
    Array.from(document.fonts, (face) => face.family.replace(/"/g, '')),
);
const undeclaredFonts = Object.fromEntries(
    Object.entries(fontAssets).filter(([family]) => !declaredFamilies.has(family)),
);

/** Always returns true: a browser swaps each font in when it arrives. */
export default function useAppFonts() {
    useFonts(undeclaredFonts);
    return true;
}
