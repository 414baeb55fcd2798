// The screens that use zod.
export { default as WorkoutEditor } from '../../screens/1.2_WorkoutEditor';
export { default as Classics } from '../../screens/1.3_Classics';
export { default as ScoreEntry } from '../../screens/3.1_ScoreEntry';
