import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import IconButton from '@components/controls/IconButton';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import NoPlaces from '@components/status/NoPlaces';

import { goTo } from '@util/navigation/navigate';

import OwnPlaceRow from './OwnPlaceRow';

import type { ReactElement } from 'react';

export default function MyPlaces(): ReactElement {
    const { t } = useTranslation();
    const places = useApiPages('listMyPlaces', { query: {} });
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
