import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Icon from '@components/images/Icon';
import Row from '@components/lists/Row';
import Sheet from '@components/sheets/Sheet';
import EmptyState from '@components/status/EmptyState';
import Pending from '@components/status/Pending';
import Spinner from '@components/status/Spinner';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { newId } from '@util/device/newId';
import { goTo } from '@util/navigation/navigate';

import type { Feedback } from '@quietword/contract';

interface GrantSheetProps {
    feedback: Feedback;
    onClose: () => void;
}

export default function GrantSheet({ feedback: { id, placeId }, onClose }: GrantSheetProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    // One id for the whole sheet, so that a retry after a lost reply gives no second reward.
    const [clientId] = useState(() => newId());
    const offers = useEveryPage(useApiPages('listOffers', { params: { id: placeId }, query: {} }));
    const available = offers.items.filter(({ active, stock }) => active && stock !== 0);
    const grant = useAction(
        (offerId: string) => call('grantReward', { params: { id }, body: { offerId, clientId } }).then(onClose),
        { refreshes: ['listOffers'] }
    );

    function addOffer(): void {
        onClose();
        goTo('EditOffer', { placeId, offerId: 'new' });
    }

    return (
        <Sheet title={t('thread.grant')} onClose={onClose}>
            {available.map((offer) => (
                <Row
                    key={offer.id}
                    title={offer.title}
                    leading={<Icon name='gift-outline' tone='accent' />}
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
                        <Button label={t('thread.addOffer')} onPress={addOffer} />
                    </EmptyState>
                ))}
            {grant.isBusy && <Spinner />}
            <ErrorText>{grant.errorText}</ErrorText>
        </Sheet>
    );
}
