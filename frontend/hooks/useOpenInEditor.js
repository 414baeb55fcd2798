import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { switchLoadUnit, toWorkoutFormValues } from '../../domain/workouts/form/workoutFormValues';
import { showDialog } from '../stores/dialogStore';
import { useDraftStore } from '../stores/persistence/persistedStores';

const REPLACE_CHOICE = { value: 'replace', label: 'Replace it', tone: 'danger' };
const CONTINUE_CHOICE = { value: 'continue', label: 'Continue my draft', tone: 'primary' };

async function chooseDraftAction(choices) {
    if (!useDraftStore.getState().editorDraft?.isEdited) return 'replace';
    return showDialog({
        title: 'Replace your draft?',
        message: 'The editor holds a workout that isn’t a duel yet.',
        choices,
    });
}

export async function confirmDraftReplacement() {
    return (await chooseDraftAction([REPLACE_CHOICE])) === 'replace';
}

/** Returns a function that opens a copy of a workout in the editor, with optional `duelSettings`. */
export default function useOpenInEditor() {
    const navigation = useNavigation();
    return async (workout, { loadUnit = workout.loadUnit, duelSettings } = {}) => {
        const action = await chooseDraftAction([CONTINUE_CHOICE, REPLACE_CHOICE]);
        if (action === 'replace') {
            const values = switchLoadUnit(toWorkoutFormValues(workout), loadUnit);
            useDraftStore.setState({
                editorDraft: { id: nanoid(), values, isEdited: false, duelSettings },
                requestNonce: null,
            });
        }
        if (action) navigation.navigate('WorkoutEditor', undefined, { pop: true });
    };
}
