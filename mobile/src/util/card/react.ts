// Stands in for React on the card page.
import { useLayoutEffect, useRef, useState } from 'preact/compat';

// @ts-expect-error Its types are written as CommonJS, though its code is a module.
export * from 'preact/compat';
export { default } from 'preact/compat';

export function useEffectEvent<Args extends unknown[], Result>(handler: (...args: Args) => Result): typeof handler {
    const latestRef = useRef(handler);
    useLayoutEffect(() => void (latestRef.current = handler));
    return useState(
        () =>
            (...args: Args) =>
                latestRef.current(...args)
    )[0];
}
