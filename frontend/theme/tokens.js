export const colors = {
    page: '#FFFFFF',
    card: '#F7F7F7',
    field: '#F2F2F2',
    divider: '#E8E8E8',
    text: '#1F1F1F',
    textSecondary: '#666666',
    textInverse: '#FFFFFF',
    action: '#0A6BC2',
    actionTint: '#E1F0FF',
    outline: '#2D9EFF',
    outlineTint: '#F5FAFF',
    sky: '#59AAEE',
    go: '#40D99B',
    success: '#0B7A4B',
    successTint: '#DCFFE3',
    danger: '#C22B2B',
    dangerTint: '#FFECEC',
    warning: '#8A5A00',
    warningTint: '#FFE8BC',
    pastelPink: '#FFAFB8',
    pastelBlue: '#A1CDEE',
    pastelPurple: '#CBBCFF',
    pastelGreen: '#95E0C8',
    pastelYellow: '#FFD580',
    peachTint: '#FFEBDF',
    gold: '#FFD700',
    silver: '#D5D8DD',
    bronze: '#FF9F66',
    backdrop: 'rgba(11, 11, 12, 0.55)',
    transparent: 'transparent',
    clockPage: '#0B0B0C',
    clockPanel: '#1F1F1F',
    clockControl: '#2B2B2D',
    clockFigure: '#B9DCFF',
    clockSecondary: '#ABABAB',
    led: '#FF3B30',
    ledGlow: 'rgba(255, 59, 48, 0.55)',
    ledUnlit: 'rgba(255, 59, 48, 0.1)',
};

export const radii = { field: 10, button: 15, chip: 20, card: 25, sheet: 30, tabBar: 40 };

export const sizes = { pageInset: 16, touchTarget: 44, button: 52, maxContentWidth: 480 };

export const shadows = {
    raised: '0 2px 10px rgba(0, 0, 0, 0.13)',
    tabBar: '0 -2px 8px rgba(0, 0, 0, 0.1)',
};

export const MOTION_DURATION_MS = 250;

export const fontNames = {
    medium: 'Outfit_500Medium',
    semiBold: 'Outfit_600SemiBold',
    bold: 'Outfit_700Bold',
    extraBold: 'Outfit_800ExtraBold',
    display: 'Poppins_600SemiBold',
    led: 'DSEG7Classic_Bold',
};
