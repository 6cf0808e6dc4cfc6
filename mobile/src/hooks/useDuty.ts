import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@providers/AccountProvider';

import { call } from '@util/account/session';

import { type Action, useAction } from './useAction';
import { useApi } from './useApi';

/** Everyone is on duty until they say otherwise. */
export function useDuty(): { isOnDuty: boolean; setDuty: Action<boolean> } {
    const queryClient = useQueryClient();
    const { data } = useApi('getDuty', {}, { enabled: useAccount().user.role === 'business' });
    const setDuty = useAction(
        async (onDuty: boolean) => {
            await queryClient.cancelQueries({ queryKey: ['getDuty'] });
            // The switch moves at once, and back if the server refuses.
            queryClient.setQueryData(['getDuty', {}], { onDuty });
            await call('setDuty', { body: { onDuty } }).catch((error: unknown) => {
                queryClient.setQueryData(['getDuty', {}], { onDuty: !onDuty });
                throw error;
            });
        },
        { refreshes: ['getDuty'], toastsErrors: true }
    );
    return { isOnDuty: data?.onDuty ?? true, setDuty };
}
