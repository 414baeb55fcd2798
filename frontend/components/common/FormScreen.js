import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import FormBody from './FormBody';
import Notice from './Notice';
import Screen from './Screen';
import TopBar from './TopBar';

/** A form with pinned `actions`. `errorMessage` appears beside them, where it cannot scroll away. */
export default function FormScreen({
    title,
    topBarAction,
    headline,
    summary,
    errorMessage,
    actions,
    children,
}) {
    return (
        <Screen>
            {title && <TopBar title={title}>{topBarAction}</TopBar>}
            <FormBody
                actions={
                    <>
                        <Notice tone="danger" message={errorMessage} />
                        {actions}
                    </>
                }
            >
                {headline && (
                    <View style={[styles.introduction, !title && styles.withoutTopBar]}>
                        <AppText variant="hero" role="heading" aria-level={2}>
                            {headline}
                        </AppText>
                        <AppText variant="paragraph" color="textSecondary">
                            {summary}
                        </AppText>
                    </View>
                )}
                {children}
            </FormBody>
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: { paddingHorizontal: 4, paddingBottom: 6 },
    withoutTopBar: { paddingTop: 40 },
});
