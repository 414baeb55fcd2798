import { ScrollView, StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Screen from './Screen';
import Wordmark from './Wordmark';

const CONTENT_OVERLAP = 84;

/** A sky-blue header with the wordmark, which the first of `children` overlaps. */
export default function HeroLayout({ headline, summary, tag, footer, scrollId, children }) {
    return (
        <Screen color="sky">
            <ScrollView id={scrollId} tabIndex={0} bounces={false} style={styles.scrollView}>
                <View style={styles.header}>
                    <View style={layout.column}>
                        <Wordmark>{tag}</Wordmark>
                        <View style={styles.pitch}>
                            <AppText variant="hero" role="heading">
                                {headline}
                            </AppText>
                            <AppText variant="label">{summary}</AppText>
                        </View>
                    </View>
                </View>
                <View style={[layout.column, layout.scrollContent, styles.content]}>
                    {children}
                </View>
            </ScrollView>
            {footer}
        </Screen>
    );
}

const styles = StyleSheet.create({
    scrollView: { flex: 1, backgroundColor: colors.page },
    header: { paddingTop: 8, paddingBottom: CONTENT_OVERLAP, backgroundColor: colors.sky },
    pitch: { gap: 2, paddingHorizontal: 4, paddingTop: 10, paddingBottom: 12 },
    content: { marginTop: -CONTENT_OVERLAP },
});
