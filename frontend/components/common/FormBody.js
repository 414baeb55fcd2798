import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar, { ACTION_BAR_PADDING } from './ActionBar';
import ScrollBody from './ScrollBody';

// Keeps a field's error or suggestions visible below it.
const FIELD_CLEARANCE = 72;

/** Scrolls the focused field clear of the keyboard, and keeps `actions` above the keyboard. */
export default function FormBody({ actions, children }) {
    const { bottom } = useSafeAreaInsets();
    const [actionBarHeight, setActionBarHeight] = useState(0);
    const coveredInset = Math.max(bottom - ACTION_BAR_PADDING, 0);
    return (
        <>
            <ScrollBody
                component={KeyboardAwareScrollView}
                bottomOffset={actionBarHeight - coveredInset + FIELD_CLEARANCE}
            >
                {children}
            </ScrollBody>
            <KeyboardStickyView offset={{ opened: coveredInset }}>
                <ActionBar
                    onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
                >
                    {actions}
                </ActionBar>
            </KeyboardStickyView>
        </>
    );
}
