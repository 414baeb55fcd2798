import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Unlink from 'lucide-react-native/icons/unlink';
import { UNAVAILABLE_MESSAGE } from '../../../domain/duels/describeChallenge';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import Card from '../common/Card';
import HeroLayout from '../common/HeroLayout';
import StateMessage from '../common/StateMessage';

/** Rendered by the app and by the server. `homeLink` holds `onPress` or `href`. */
export default function DuelUnavailableView({ homeLink, children }) {
    const footer = (
        <ActionBar>
            <Button label="Go to Chalkoff" icon={ArrowRight} {...homeLink} />
        </ActionBar>
    );
    return (
        <HeroLayout
            headline="This one’s gone"
            summary="There’s always another workout."
            footer={footer}
        >
            <Card isRaised>
                <StateMessage
                    icon={Unlink}
                    title={UNAVAILABLE_MESSAGE}
                    message="Its host deleted it, or the code is mistyped. Any result you earned stays in your History."
                />
            </Card>
            {children}
        </HeroLayout>
    );
}
