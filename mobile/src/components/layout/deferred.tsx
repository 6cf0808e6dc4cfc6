import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';

import Pending from '@components/status/Pending';

import { loadCode } from '@util/device/loadCode';

export type Deferred<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A component whose code the web app fetches apart from its first screen. Unlike `React.lazy`, it shows at once when
 * it was preloaded, and a failed fetch can be tried again.
 */
export function deferred<Props extends object>(
    load: () => Promise<{ default: ComponentType<Props> }>
): Deferred<Props> {
    let loaded: { default: ComponentType<Props> } | null = null;
    const preload = async (): Promise<typeof loaded> => (loaded ??= await loadCode(load));

    function DeferredComponent(props: Props): ReactElement {
        const [module, setModule] = useState(loaded);
        const [error, setError] = useState<ApiError | null>(null);

        useEffect(() => {
            if (module || error) return;
            preload().then(setModule, (failure: unknown) => {
                console.error(failure);
                setError(new ApiError('offline'));
            });
        }, [module, error]);

        return module ? <module.default {...props} /> : <Pending error={error} onRetry={() => setError(null)} />;
    }
    return Object.assign(DeferredComponent, { preload });
}
