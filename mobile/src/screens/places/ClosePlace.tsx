import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useApi } from '@hooks/useApi';

import Icon from '@components/images/Icon';
import Row from '@components/lists/Row';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';

import type { Place, RouteName } from '@quietword/contract';

interface ClosePlaceProps {
    place: Place;
}

const OUTDATED: RouteName[] = ['listMyPlaces', 'listWorkplaces', 'getPlace'];

/** The rows that close, reopen and delete a place. */
export default function ClosePlace({ place }: ClosePlaceProps): ReactElement {
    const { t } = useTranslation();
    const [asking, setAsking] = useState<'close' | 'delete' | null>(null);
    const params = { id: place.id };
    const dismiss = (): void => setAsking(null);
    const close = useAction(() => call('closePlace', { params }).then(dismiss), { refreshes: OUTDATED });
    const reopen = useAction(() => call('reopenPlace', { params }), { refreshes: OUTDATED, toastsErrors: true });

    return (
        <>
            {place.closedAt ? (
                <Row title={t('closing.reopen')} leading={<Icon name='lock-open-outline' />} onPress={reopen.run} />
            ) : (
                <Row
                    title={t('closing.close')}
                    leading={<Icon name='lock-closed-outline' />}
                    onPress={() => setAsking('close')}
                />
            )}
            {(place.closedAt || place.ratingCount === 0) && (
                <Row
                    title={t('closing.delete')}
                    leading={<Icon name='trash-outline' tone='deepAccent' />}
                    onPress={() => setAsking('delete')}
                />
            )}
            {asking === 'close' && (
                <ConfirmSheet
                    title={t('closing.close')}
                    text={t('closing.closeText')}
                    confirmLabel={t('closing.close')}
                    action={close}
                    onClose={dismiss}
                />
            )}
            {asking === 'delete' && <DeleteSheet place={place} onClose={dismiss} />}
        </>
    );
}

function DeleteSheet({ place, onClose }: ClosePlaceProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const params = { id: place.id };
    const { data, error, refetch, isFetchedAfterMount } = useApi('previewPlaceDeletion', { params });
    const remove = useAction(
        async () => {
            await call('deletePlace', { params }).catch((failure: unknown) => {
                // It is gone already when the reply to an earlier try was lost.
                if (!failedWith(failure, 'not_found')) throw failure;
            });
            onClose();
            goTo('MyPlaces');
        },
        { refreshes: ['listMyPlaces', 'listWorkplaces'] }
    );
    const mustClose = data?.mustClose || failedWith(remove.error, 'locked');
    const preview = isFetchedAfterMount ? data : undefined;
    const mayDelete = preview !== undefined && !mustClose;

    return (
        <ConfirmSheet
            title={t('closing.delete')}
            text={preview && t(mayDelete ? 'closing.deleteText' : 'closing.closeFirst')}
            confirmLabel={t('common.delete')}
            action={mayDelete ? remove : undefined}
            onClose={onClose}
        >
            {!preview && <Pending error={error} onRetry={refetch} />}
            {mayDelete && preview.unredeemedRewards > 0 && (
                <Text>{t('closing.rewards', { n: preview.unredeemedRewards })}</Text>
            )}
        </ConfirmSheet>
    );
}
