import { type ReactElement, useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';
import { textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import TextField from '@components/forms/TextField';
import ConfirmSheet from '@components/sheets/ConfirmSheet';

import { call } from '@util/account/session';
import { showToast } from '@util/toast';

import { QUEUES } from './useVerdict';

export interface Suspect {
    kind: 'place' | 'user' | 'group';
    id: string;
    name: string;
}

interface SuspendSheetProps {
    suspect: Suspect;
    onClose: () => void;
}

export default function SuspendSheet({ suspect: { kind, id, name }, onClose }: SuspendSheetProps): ReactElement {
    const { t } = useTranslation();
    const [reason, setReason] = useState('');
    const suspend = useAction(
        async () => {
            if (reason.trim() === '') throw new ApiError('invalid', [{ field: 'reason', reason: 'required' }]);
            if (kind === 'place') await call('reviewPlace', { params: { id }, body: { status: 'suspended', reason } });
            else
                await call(kind === 'user' ? 'reviewUser' : 'reviewGroup', {
                    params: { id },
                    body: { suspended: true, reason }
                });
            showToast(t('operator.suspended', { name }));
            onClose();
        },
        { refreshes: QUEUES, fields: ['reason'] }
    );

    return (
        <ConfirmSheet
            title={t('operator.suspendNamed', { name })}
            text={t(`operator.${kind}Effect`)}
            confirmLabel={t('operator.suspend')}
            action={suspend}
            onClose={onClose}
        >
            <TextField
                label={t('operator.reason')}
                value={reason}
                onChangeText={setReason}
                {...suspend.field('reason')}
                limit={textLimits.reason}
                multiline
            />
        </ConfirmSheet>
    );
}
