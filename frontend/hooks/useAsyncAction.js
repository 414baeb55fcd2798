import { useRef, useState } from 'react';
import describeError from '../../backend/describeError';

/** Wraps `action` so that a second tap is ignored while it runs and a failure becomes a message. */
export default function useAsyncAction(action, describeFailure = describeError) {
    const [state, setState] = useState({ isBusy: false, errorMessage: null });
    const isRunning = useRef(false);

    async function run(...args) {
        if (isRunning.current) return;
        isRunning.current = true;
        setState({ isBusy: true, errorMessage: null });
        try {
            await action(...args);
            setState({ isBusy: false, errorMessage: null });
        } catch (error) {
            setState({ isBusy: false, errorMessage: describeFailure(error) });
        }
        isRunning.current = false;
    }

    return { ...state, run };
}
