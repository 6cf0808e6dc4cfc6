import { useTranslation } from 'react-i18next';

import { useReadPages } from '@hooks/useRead';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import IconButton from '@components/IconButton';
import NoPlaces from '@components/NoPlaces';
import PagedList from '@components/PagedList';
import Screen from '@components/Screen';

import { goTo } from '@util/navigation/navigate';

import OwnPlaceRow from './OwnPlaceRow';

import type { ReactElement } from 'react';

export default function MyPlaces(): ReactElement {
    const { t } = useTranslation();
    const places = useReadPages('listMyPlaces', { query: {} });
    useRefreshWhileShown('listMyPlaces');

    return (
        <Screen
            isRoot
            title={t('common.tabs.places')}
            actions={
                places.items.length > 0 && (
                    <IconButton icon='add' label={t('myPlaces.add')} onPress={() => goTo('NewPlace')} />
                )
            }
        >
            <PagedList
                source={places}
                renderItem={(place) => (
                    <OwnPlaceRow place={place} onPress={() => goTo('ManagePlace', { placeId: place.id })} />
                )}
                empty={<NoPlaces />}
            />
        </Screen>
    );
}
