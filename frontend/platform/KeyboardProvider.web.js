// A browser handles its keyboard itself, and the controller would add Reanimated to the first load.
export { Fragment as default } from 'react';
