import { zodResolver } from '@hookform/resolvers/zod';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eraser from 'lucide-react-native/icons/eraser';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import workoutFormSchema from '../../domain/workouts/form/workoutFormSchema';
import { createEmptyFormValues } from '../../domain/workouts/form/workoutFormValues';
import CreateDuelButton from '../components/1.2_editor/CreateDuelButton';
import DraftEstimate from '../components/1.2_editor/DraftEstimate';
import DuelSettings from '../components/1.2_editor/DuelSettings';
import FormatFields from '../components/1.2_editor/FormatFields';
import MovementList from '../components/1.2_editor/MovementList';
import Button from '../components/common/Button';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import IconButton from '../components/common/IconButton';
import useCreateDuel from '../hooks/useCreateDuel';
import useFormDraft from '../hooks/useFormDraft';
import { confirmDraftReplacement } from '../hooks/useOpenInEditor';
import { useDraftStore } from '../stores/persistence/persistedStores';
import { useProfile } from '../stores/sessionStore';

function EditorForm({ draftId, navigation }) {
    const { loadUnit } = useProfile();
    const [defaultValues] = useState(
        () => useDraftStore.getState().editorDraft?.values ?? createEmptyFormValues(loadUnit),
    );
    const form = useForm({ resolver: zodResolver(workoutFormSchema), defaultValues });
    useFormDraft(form, (values) =>
        useDraftStore.setState(({ editorDraft }) => ({
            editorDraft: { ...editorDraft, id: draftId, values, isEdited: true },
        })),
    );
    const creation = useCreateDuel('editorDraft');
    const linesError = form.formState.errors.lines;

    async function clearDraft() {
        if (await confirmDraftReplacement()) {
            useDraftStore.setState({
                editorDraft: { id: nanoid(), values: null, isEdited: false },
            });
        }
    }

    return (
        <FormScreen
            title="Build a workout"
            topBarAction={<IconButton icon={Eraser} label="Start over" onPress={clearDraft} />}
            errorMessage={linesError?.message ?? linesError?.root?.message ?? creation.errorMessage}
            actions={
                <CreateDuelButton
                    isBusy={creation.isBusy}
                    onPress={form.handleSubmit(creation.run)}
                />
            }
        >
            <Button
                label="Start from a classic"
                tone="tonal"
                icon={BookOpen}
                onPress={() => navigation.navigate('Classics')}
            />
            <FormField
                control={form.control}
                name="title"
                label="Title"
                placeholder="Name your workout"
                autoCapitalize="words"
                autoComplete="off"
            />
            <FormatFields control={form.control} />
            <MovementList form={form} />
            <DraftEstimate control={form.control} />
            <FormField
                control={form.control}
                name="note"
                label="Standards (optional)"
                placeholder="Box height, vest, what counts as a rep"
                multiline
            />
            <DuelSettings draftKey="editorDraft" />
        </FormScreen>
    );
}

export default function WorkoutEditor({ navigation }) {
    const draftId = useDraftStore((state) => state.editorDraft?.id ?? null);
    return <EditorForm key={draftId} draftId={draftId} navigation={navigation} />;
}
