import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import matchesRequest from '../../../domain/coach/matchesRequest';
import useCreateDuel from '../../hooks/useCreateDuel';
import useOpenInEditor from '../../hooks/useOpenInEditor';
import { useIsOnline } from '../../stores/networkStore';
import layout from '../../theme/layout';
import CreateDuelButton from '../1.2_editor/CreateDuelButton';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';

export default function GenerateActions({ request, workout, loadUnit, generation }) {
    const isOnline = useIsOnline();
    const openInEditor = useOpenInEditor();
    const creation = useCreateDuel('generatedWorkout');
    const isOutdated =
        workout && (workout.emphasis !== request.emphasis || !matchesRequest(workout, request));
    const onlineLabel = workout ? 'Regenerate' : 'Generate workout';
    const generateButton = {
        label: isOnline ? onlineLabel : 'Needs connection',
        disabled: !isOnline || !generation.hasQuota,
        isBusy: generation.isBusy,
        onPress: generation.run,
    };

    return (
        <ActionBar>
            <Notice tone="danger" message={generation.errorMessage ?? creation.errorMessage} />
            {isOutdated && !generation.isBusy && (
                <Notice message="Regenerate to use your new settings." />
            )}
            {workout ? (
                <>
                    <View style={layout.buttonRow}>
                        <Button {...generateButton} tone="tonal" style={layout.fill} />
                        <Button
                            label="Edit"
                            tone="tonal"
                            style={layout.fill}
                            onPress={() => openInEditor(workout, { loadUnit })}
                        />
                    </View>
                    <CreateDuelButton
                        isBusy={creation.isBusy || generation.isBusy}
                        onPress={() => creation.run(workout)}
                    />
                </>
            ) : (
                <Button {...generateButton} icon={Sparkles} />
            )}
            <AppText variant="caption" color="textSecondary" align="center">
                {generation.quotaMessage}
            </AppText>
        </ActionBar>
    );
}
