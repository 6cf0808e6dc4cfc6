import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useApi, useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Icon from '@components/images/Icon';
import Row from '@components/lists/Row';
import Sheet from '@components/sheets/Sheet';
import EmptyState from '@components/status/EmptyState';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Spinner from '@components/status/Spinner';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { newId } from '@util/device/newId';
import { goTo } from '@util/navigation/navigate';
import { showToast } from '@util/toast';

import type { Feedback } from '@quietword/contract';

interface GrantSheetProps {
    feedback: Feedback;
    onClose: () => void;
}

export default function GrantSheet({ feedback: { id, placeId, rewards }, onClose }: GrantSheetProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { drafts, user } = useAccount();
    const isOwner = useApi('getPlace', { params: { id: placeId } }).data?.ownerId === user.id;
    const [givenBefore, setGivenBefore] = useState<string>();
    const offers = useEveryPage(useApiPages('listOffers', { params: { id: placeId }, query: {} }));
    const available = offers.items.filter(({ active, stock }) => active && stock !== 0);
    const grant = useAction(
        async (offerId: string) => {
            // The id is stored until the server has answered, so no try after a lost reply gives a second reward.
            const key = `grant.${id}`;
            const clientId = (drafts.store.getState()[key] as string | undefined) ?? newId();
            setGivenBefore(undefined);
            await drafts.save(key, clientId);
            const reward = await call('grantReward', { params: { id }, body: { offerId, clientId } });
            await drafts.save(key, undefined);

            const note = t('grant.already', { title: reward.title });
            if (reward.offerId !== offerId) return setGivenBefore(note);
            if (rewards.some((known) => known.id === reward.id)) showToast(note);
            onClose();
        },
        { refreshes: ['listOffers'] }
    );

    function addOffer(): void {
        onClose();
        goTo('EditOffer', { placeId, offerId: 'new' });
    }

    return (
        <Sheet title={t('thread.grant')} onClose={onClose}>
            {givenBefore !== undefined && <Notice kind='waiting' icon='gift-outline' text={givenBefore} />}
            {available.map((offer) => (
                <Row
                    key={offer.id}
                    title={offer.title}
                    leading={<Icon name='gift-outline' />}
                    trailing={<Text tone='muted'>{formats.worth(offer)}</Text>}
                    onPress={() => grant.run(offer.id)}
                >
                    {offer.stock !== null && (
                        <Text variant='caption' tone='muted'>
                            {t('offers.inStock', { n: offer.stock })}
                        </Text>
                    )}
                </Row>
            ))}
            {available.length === 0 &&
                (offers.isLoading || offers.error ? (
                    <Pending error={offers.error} onRetry={offers.refresh} />
                ) : (
                    <EmptyState icon='gift-outline' title={t('thread.noOffers')}>
                        {isOwner && <Button label={t('thread.addOffer')} onPress={addOffer} />}
                    </EmptyState>
                ))}
            {grant.isBusy && <Spinner />}
            <ErrorText>{grant.errorText}</ErrorText>
        </Sheet>
    );
}
