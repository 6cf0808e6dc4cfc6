import { failedWith } from '@quietword/client/api/ApiError';

import { useAction } from '@hooks/useAction';

import ConfirmSheet from '@components/sheets/ConfirmSheet';

import { call } from '@util/account/session';

import type { ReactElement } from 'react';

interface RemovalSheetProps {
    placeId: string;
    userId: string;
    title: string;
    text: string;
    confirmLabel: string;
    onClose: () => void;
}

/** For removing a member, and for leaving. */
export default function RemovalSheet({ placeId, userId, ...sheet }: RemovalSheetProps): ReactElement {
    const remove = useAction(
        async () => {
            // After a lost reply, or when the other of the two was quicker, it is already so.
            await call('removeMember', { params: { id: placeId, userId } }).catch((error: unknown) => {
                if (!failedWith(error, 'not_found')) throw error;
            });
            sheet.onClose();
        },
        { refreshes: ['listMembers', 'listWorkplaces'] }
    );
    return <ConfirmSheet {...sheet} action={remove} />;
}
