import { useEffect, useState } from 'react';

/** True once the component has been shown for this long. */
export function useAfter(ms: number): boolean {
    const [hasPassed, setPassed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setPassed(true), ms);
        return () => clearTimeout(timer);
    }, [ms]);
    return hasPassed;
}
