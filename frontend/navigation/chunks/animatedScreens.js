// The screens that use Reanimated or a bottom sheet.
export { default as GenerateWod } from '../../screens/1.1_GenerateWod';
export { default as Leaderboard } from '../../screens/2.3_Leaderboard';
export { default as Timer } from '../../screens/3_Timer';
export { default as History } from '../../screens/4_History';
