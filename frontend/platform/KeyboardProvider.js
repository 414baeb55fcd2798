export { KeyboardProvider as default } from 'react-native-keyboard-controller';
