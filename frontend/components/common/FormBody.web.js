import ActionBar from './ActionBar';
import ScrollBody from './ScrollBody';

/** A browser scrolls the focused field into view by itself. */
export default function FormBody({ actions, children }) {
    return (
        <>
            <ScrollBody>{children}</ScrollBody>
            <ActionBar>{actions}</ActionBar>
        </>
    );
}
