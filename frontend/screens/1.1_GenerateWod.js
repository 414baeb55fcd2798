import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef } from 'react';
import { View } from 'react-native';
import CoachRequestFields from '../components/1.1_generate/CoachRequestFields';
import GenerateActions from '../components/1.1_generate/GenerateActions';
import DuelSettings from '../components/1.2_editor/DuelSettings';
import LoadingState from '../components/common/LoadingState';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import StateMessage from '../components/common/StateMessage';
import TopBar from '../components/common/TopBar';
import WorkoutCard from '../components/common/WorkoutCard';
import WorkoutEstimate from '../components/common/WorkoutEstimate';
import useWorkoutGeneration from '../hooks/useWorkoutGeneration';
import { useDraftStore } from '../stores/persistence/persistedStores';
import { useProfile } from '../stores/sessionStore';

const RESULT_SCROLL_MARGIN = 70;

export default function GenerateWod() {
    const { loadUnit } = useProfile();
    const request = useDraftStore((state) => state.coachRequest);
    const workout = useDraftStore((state) => state.generatedWorkout);
    const generation = useWorkoutGeneration(request);
    const scrollView = useRef(null);

    const updateRequest = (changes) =>
        useDraftStore.setState({ coachRequest: { ...request, ...changes } });
    const revealResult = ({ nativeEvent }) =>
        scrollView.current?.scrollTo({
            y: nativeEvent.layout.y - RESULT_SCROLL_MARGIN,
            animated: false,
        });

    return (
        <Screen>
            <TopBar title="Generate WOD" />
            <ScrollBody ref={scrollView}>
                <CoachRequestFields request={request} onChange={updateRequest} />
                {generation.isBusy && (
                    <View onLayout={revealResult}>
                        <LoadingState label="Your coach is planning…" />
                    </View>
                )}
                {!workout && !generation.isBusy && (
                    <StateMessage
                        icon={Sparkles}
                        title="Your workout appears here"
                        message="The coach fits the movements, reps and loads to your gear and time."
                    />
                )}
                {workout && !generation.isBusy && (
                    <>
                        <View testID="generated-workout" onLayout={revealResult}>
                            <WorkoutCard workout={workout} loadUnit={loadUnit} />
                        </View>
                        <WorkoutEstimate workout={workout} />
                        <DuelSettings draftKey="generatedWorkout" />
                    </>
                )}
            </ScrollBody>
            <GenerateActions
                request={request}
                workout={workout}
                loadUnit={loadUnit}
                generation={generation}
            />
        </Screen>
    );
}
