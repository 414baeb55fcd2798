import { View } from 'react-native';
import signIn from '../../backend/auth/signIn';
import AppText from '../../frontend/components/common/AppText';
import Card from '../../frontend/components/common/Card';
import Chip from '../../frontend/components/common/Chip';
import Notice from '../../frontend/components/common/Notice';
import useAsyncAction from '../../frontend/hooks/useAsyncAction';
import layout from '../../frontend/theme/layout';
import { getSampleCredentials, SAMPLE_ATHLETE_NAMES } from '../sampleData/sampleAthletes';

export default function TestLogins() {
    const { run, errorMessage } = useAsyncAction((name) => signIn(getSampleCredentials(name)));
    return (
        <Card style={layout.stack}>
            <AppText variant="caption" color="textSecondary">
                Test logins
            </AppText>
            <View style={layout.wrappingRow}>
                {SAMPLE_ATHLETE_NAMES.map((name) => (
                    <Chip
                        key={name}
                        role="button"
                        isSelected
                        label={name}
                        onPress={() => run(name)}
                    />
                ))}
            </View>
            <Notice tone="danger" message={errorMessage} />
        </Card>
    );
}
