import { useTranslation } from 'react-i18next';

import { useApi, useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import Icon from '@components/images/Icon';
import Line from '@components/layout/Line';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';
import Text from '@components/text/Text';

import { goTo } from '@util/navigation/navigate';

import type { RewardOffer } from '@quietword/contract';
import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function Offers({ route }: ScreenProps<'Offers'>): ReactElement {
    const { placeId } = route.params;
    const { t } = useTranslation();
    const offers = useApiPages('listOffers', { params: { id: placeId }, query: {} });
    const place = useApi('getPlace', { params: { id: placeId } }).data;
    const add = (): void => goTo('EditOffer', { placeId, offerId: 'new' });

    return (
        <Screen
            title={t('offers.title')}
            subtitle={place?.name}
            actions={offers.items.length > 0 && <IconButton icon='add' label={t('offers.new')} onPress={add} />}
        >
            <PagedList
                source={offers}
                renderItem={(offer) => <OfferRow offer={offer} />}
                empty={
                    <EmptyState icon='gift-outline' title={t('offers.emptyTitle')} text={t('offers.emptyText')}>
                        <Button label={t('offers.new')} onPress={add} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

function OfferRow({ offer }: { offer: RewardOffer }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();

    return (
        <Row
            title={offer.title}
            trailing={<Icon name='chevron-forward' tone='muted' />}
            onPress={() => goTo('EditOffer', { placeId: offer.placeId, offerId: offer.id })}
        >
            <Text tone={offer.active ? 'text' : 'muted'}>{formats.worth(offer)}</Text>
            <Line>
                {!offer.active && <Tag icon='pause-circle' tone='waiting' label={t('offers.stopped')} />}
                <Tag
                    icon={offer.auto ? 'flash-outline' : 'hand-left-outline'}
                    label={t(offer.auto ? 'offers.automatic' : 'offers.manual')}
                />
                {offer.stock === 0 && <Tag icon='alert-circle' tone='waiting' label={t('offers.soldOut')} />}
                {Boolean(offer.stock) && <Tag icon='cube-outline' label={t('offers.inStock', { n: offer.stock })} />}
                <Tag icon='time-outline' label={t('common.units.days', { count: offer.expiryDays })} />
            </Line>
        </Row>
    );
}
