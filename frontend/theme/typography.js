import { Platform, StyleSheet } from 'react-native';
import { fontNames } from './tokens';

export const MAX_FONT_SCALE = 1.6;

// A browser draws text before the font arrives, and would otherwise use its serif default.
const FALLBACK_FAMILIES = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = Object.fromEntries(
    Object.entries(fontNames).map(([key, name]) => [key, name + FALLBACK_FAMILIES]),
);

export const textVariants = StyleSheet.create({
    hero: { fontFamily: fonts.display, fontSize: 25, lineHeight: 34 },
    figure: { fontFamily: fonts.display, fontSize: 22, lineHeight: 30 },
    heading: { fontFamily: fonts.display, fontSize: 16, lineHeight: 24 },
    button: { fontFamily: fonts.display, fontSize: 15, lineHeight: 22 },
    wordmark: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27 },
    title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27 },
    subtitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
    strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
    paragraph: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
    tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});
