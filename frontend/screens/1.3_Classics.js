import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import classicWorkouts from '../../domain/workouts/classicWorkouts';
import { describeFormat, describeLine } from '../../domain/workouts/describeWorkout';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Tag from '../components/common/Tag';
import TopBar from '../components/common/TopBar';
import useOpenInEditor from '../hooks/useOpenInEditor';
import { useProfile } from '../stores/sessionStore';
import layout from '../theme/layout';

export default function Classics() {
    const { loadUnit } = useProfile();
    const { bottom } = useSafeAreaInsets();
    const openInEditor = useOpenInEditor();
    return (
        <Screen>
            <TopBar title="Start from a classic" />
            <ScrollBody contentStyle={{ paddingBottom: bottom + 20 }}>
                {classicWorkouts.map((workout) => (
                    <Card
                        key={workout.title}
                        style={layout.stack}
                        onPress={() => openInEditor(workout, { loadUnit })}
                    >
                        <View style={layout.row}>
                            <AppText variant="subtitle" color="action" style={layout.fill}>
                                {workout.title}
                            </AppText>
                            <Tag
                                label={
                                    workout.rounds > 1
                                        ? `${workout.rounds} rounds`
                                        : describeFormat(workout)
                                }
                            />
                        </View>
                        <AppText variant="caption" color="textSecondary">
                            {workout.lines
                                .map((line) => describeLine(workout, line, loadUnit))
                                .join(' · ')}
                        </AppText>
                    </Card>
                ))}
            </ScrollBody>
        </Screen>
    );
}
