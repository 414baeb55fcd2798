import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { switchLoadUnit, toWorkoutFormValues } from '../../domain/workouts/form/workoutFormValues';
import { requestConfirmation } from '../stores/dialogStore';
import { useDraftStore } from '../stores/persistence/persistedStores';

export async function confirmDraftReplacement() {
    if (!useDraftStore.getState().editorDraft?.isEdited) return true;
    return requestConfirmation({
        title: 'Replace your draft?',
        message: 'The editor holds a workout that isn’t a duel yet.',
        confirmLabel: 'Replace it',
        tone: 'danger',
    });
}

/** Returns a function that opens a copy of a workout in the editor, in `loadUnit`. */
export default function useOpenInEditor() {
    const navigation = useNavigation();
    return async (workout, loadUnit = workout.loadUnit) => {
        if (!(await confirmDraftReplacement())) return;
        const values = switchLoadUnit(toWorkoutFormValues(workout), loadUnit);
        useDraftStore.setState({
            editorDraft: { id: nanoid(), values, isEdited: false },
            requestNonce: null,
        });
        navigation.navigate('WorkoutEditor', undefined, { pop: true });
    };
}
