import { isFeedback } from '@quietword/client/outbox/items';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';

import { push } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

/** A rating may fail long after its guest has left Thanks, so the first screen tells of it. */
export default function UnsentRatings(): ReactElement {
    const { t } = useTranslation();
    const queued = useStore(useAccount().conversations.outbox.store, ({ items }) => items);
    const failed = queued.filter(isFeedback).filter(({ failure }) => failure);

    return (
        <>
            {failed.map(({ kind, clientId, placeName }) => (
                <Notice
                    key={clientId}
                    kind='bad'
                    icon='alert-circle'
                    text={kind === 'call' ? t('call.failed') : t('nearby.unsent', { name: placeName })}
                >
                    <Button
                        kind='outlined'
                        label={t(kind === 'call' ? 'call.show' : 'nearby.showRating')}
                        onPress={() => push('Thanks', { clientId })}
                    />
                </Notice>
            ))}
        </>
    );
}
