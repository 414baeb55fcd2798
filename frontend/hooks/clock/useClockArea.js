import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/tokens';

export const TOP_BAR_HEIGHT = 52;
export const RIVAL_STRIP_HEIGHT = 36;
const PHONE_SHORT_SIDE = 430;

/** Returns the space left for the clock, and the `scale` that enlarges its text beyond a phone's. */
export default function useClockArea(mode) {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const scale = Math.max(1, Math.min(width, height) / PHONE_SHORT_SIDE);
    const headerHeight = (TOP_BAR_HEIGHT + (mode === 'live' ? RIVAL_STRIP_HEIGHT : 0)) * scale;
    const padding = {
        paddingHorizontal: sizes.pageInset * scale,
        paddingBottom: Math.max(insets.bottom, 12 * scale),
    };
    return {
        isLandscape: width > height,
        scale,
        padding,
        width: width - insets.left - insets.right - 2 * padding.paddingHorizontal,
        height: height - insets.top - headerHeight - padding.paddingBottom,
    };
}
