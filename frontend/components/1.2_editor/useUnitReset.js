import { useEffect, useEffectEvent, useRef } from 'react';
import findMovement from '../../../domain/coach/catalogue/findMovement';

/** Calls `resetUnit` when `name` changes from one known movement to one with another usual unit. */
export default function useUnitReset(name, resetUnit) {
    const usualUnit = findMovement({ name })?.unit;
    const previousUnit = useRef(usualUnit);
    const handleMovementChange = useEffectEvent(resetUnit);
    useEffect(() => {
        if (!usualUnit) return;
        if (previousUnit.current && previousUnit.current !== usualUnit) handleMovementChange();
        previousUnit.current = usualUnit;
    }, [usualUnit]);
}
