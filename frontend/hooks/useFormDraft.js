import { useEffect, useEffectEvent } from 'react';

/** Calls `saveDraft` with a copy of the values whenever the react-hook-form `form` changes one. */
export default function useFormDraft({ subscribe, getValues }, saveDraft) {
    const handleChange = useEffectEvent(saveDraft);
    useEffect(() => {
        // The form also notifies without a change, as when a field array mounts.
        let savedJson = JSON.stringify(getValues());
        return subscribe({
            formState: { values: true },
            callback: ({ values }) => {
                const json = JSON.stringify(values);
                if (json !== savedJson) handleChange(JSON.parse(json));
                savedJson = json;
            },
        });
    }, [subscribe, getValues]);
}
