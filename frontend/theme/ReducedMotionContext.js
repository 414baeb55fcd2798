import { createContext } from 'react';

const ReducedMotionContext = createContext(false);

export default ReducedMotionContext;
