import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';
import { useRead, useReadPages } from '@hooks/useRead';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import Icon from '@components/Icon';
import IconButton from '@components/IconButton';
import Line from '@components/Line';
import PagedList from '@components/PagedList';
import Row from '@components/Row';
import Screen from '@components/Screen';
import Tag from '@components/Tag';
import Text from '@components/Text';

import { goTo } from '@util/navigation/navigate';

import type { RewardOffer } from '@quietword/contract';
import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

export default function Offers({ route }: ScreenProps<'Offers'>): ReactElement {
    const { placeId } = route.params;
    const { t } = useTranslation();
    const offers = useReadPages('listOffers', { params: { id: placeId }, query: {} });
    const place = useRead('getPlace', { params: { id: placeId } }).data;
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
            <Text tone={offer.active ? 'accent' : 'muted'}>{formats.worth(offer)}</Text>
            <Line>
                {!offer.active && <Tag icon='pause-circle' tone='waiting' label={t('offers.stopped')} />}
                <Tag
                    icon={offer.auto ? 'flash-outline' : 'hand-left-outline'}
                    label={t(offer.auto ? 'offers.automatic' : 'offers.manual')}
                />
                {offer.stock === 0 && <Tag icon='alert-circle' tone='deepAccent' label={t('offers.soldOut')} />}
                {Boolean(offer.stock) && <Tag icon='cube-outline' label={t('offers.inStock', { n: offer.stock })} />}
                <Tag icon='time-outline' label={t('common.units.days', { count: offer.expiryDays })} />
            </Line>
        </Row>
    );
}
