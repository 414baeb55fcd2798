import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import workoutFormSchema from '../../../domain/workouts/form/workoutFormSchema';
import WorkoutEstimate from '../common/WorkoutEstimate';

export default function DraftEstimate({ control }) {
    const values = useDeferredValue(useWatch({ control }));
    const workout = useMemo(() => workoutFormSchema.safeParse(values).data, [values]);
    return workout ? <WorkoutEstimate workout={workout} warnsAboutCap /> : null;
}
