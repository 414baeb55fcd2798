/** React Native has no hardware key events; there, the system activates the focused control. */
export default function useSpaceKey() {}
