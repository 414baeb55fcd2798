import { StyleSheet } from 'react-native';
import { sizes } from './tokens';

const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    buttonRow: { flexDirection: 'row', gap: 8 },
    topAlignedRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
    stack: { gap: 8 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    column: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        paddingHorizontal: sizes.pageInset,
    },
    scrollContent: { flexGrow: 1, gap: 12, paddingTop: 6, paddingBottom: 20 },
});

export default layout;
