import { useFonts } from 'expo-font';
import fontAssets from '../theme/fontAssets';

/** Returns whether text can be drawn. After a load error, the system font is used. */
export default function useAppFonts() {
    const [isLoaded, error] = useFonts(fontAssets);
    return isLoaded || error !== null;
}
