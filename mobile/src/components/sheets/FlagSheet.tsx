import { type ReactElement, useState } from 'react';

import { textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import TextField from '@components/forms/TextField';

import { call } from '@util/account/session';
import { showToast } from '@util/toast';

import ConfirmSheet from './ConfirmSheet';

interface FlagSheetProps {
    title: string;
    route: 'flagPlace' | 'flagThread';
    id: string;
    onClose: () => void;
}

/** Reports a place or a thread to the operator. */
export default function FlagSheet({ title, route, id, onClose }: FlagSheetProps): ReactElement {
    const { t } = useTranslation();
    const [reason, setReason] = useState('');
    const flag = useAction(
        async () => {
            await call(route, { params: { id }, body: { reason } });
            showToast(t('common.flag.sent'));
            onClose();
        },
        { fields: ['reason'] }
    );

    return (
        <ConfirmSheet
            title={title}
            text={t('common.flag.note')}
            confirmLabel={t('common.send')}
            action={flag}
            onClose={onClose}
        >
            <TextField
                label={t('common.flag.reason')}
                value={reason}
                onChangeText={setReason}
                error={flag.fieldError('reason')}
                limit={textLimits.reason}
                multiline
            />
        </ConfirmSheet>
    );
}
