import { ScrollView } from 'react-native';
import layout from '../../theme/layout';

/** The scrolling content column of a screen. `component` substitutes another scroll view. */
export default function ScrollBody({
    component: Scroller = ScrollView,
    contentStyle,
    ...scrollProps
}) {
    return (
        <Scroller
            style={layout.fill}
            contentContainerStyle={[layout.column, layout.scrollContent, contentStyle]}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            {...scrollProps}
        />
    );
}
