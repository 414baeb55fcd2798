import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import ledFont from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import { fontNames } from './tokens';

const fontAssets = {
    [fontNames.medium]: Outfit_500Medium,
    [fontNames.semiBold]: Outfit_600SemiBold,
    [fontNames.bold]: Outfit_700Bold,
    [fontNames.extraBold]: Outfit_800ExtraBold,
    [fontNames.display]: Poppins_600SemiBold,
    [fontNames.led]: ledFont,
};

export default fontAssets;
