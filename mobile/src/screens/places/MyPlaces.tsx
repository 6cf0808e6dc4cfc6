import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import IconButton from '@components/controls/IconButton';
import Icon from '@components/images/Icon';
import Logo from '@components/images/Logo';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import NoPlaces from '@components/status/NoPlaces';
import Tag from '@components/status/Tag';

import { goTo } from '@util/navigation/navigate';

import OwnPlaceRow from './OwnPlaceRow';

import type { Place, Workplace } from '@quietword/contract';
import type { ReactElement } from 'react';

const WORKPLACES_REFRESH_MS = 60_000;

export default function MyPlaces(): ReactElement {
    const { t } = useTranslation();
    const places = useApiPages('listMyPlaces', { query: {} });
    const workplaces = useEveryPage(useApiPages('listWorkplaces', { query: {} }));
    const items: (Place | Workplace)[] = [...workplaces.items.filter(({ isOwner }) => !isOwner), ...places.items];
    useRefreshWhileShown('listMyPlaces');
    useRefreshWhileShown('listWorkplaces', WORKPLACES_REFRESH_MS);

    return (
        <Screen
            isRoot
            title={t('common.tabs.places')}
            actions={
                items.length > 0 && <IconButton icon='add' label={t('myPlaces.add')} onPress={() => goTo('NewPlace')} />
            }
        >
            <PagedList
                source={{ ...places, items, isLoading: places.isLoading || workplaces.isLoading }}
                renderItem={(place) =>
                    'isOwner' in place ? (
                        <TeamPlaceRow place={place} />
                    ) : (
                        <OwnPlaceRow place={place} onPress={() => goTo('ManagePlace', { placeId: place.id })} />
                    )
                }
                empty={<NoPlaces />}
            />
        </Screen>
    );
}

function TeamPlaceRow({ place }: { place: Workplace }): ReactElement {
    const { t } = useTranslation();

    return (
        <Row
            title={place.name}
            leading={<Logo name={place.name} url={place.logoUrl} />}
            trailing={<Icon name='chevron-forward' tone='muted' />}
            onPress={() => goTo('Team', { placeId: place.id })}
        >
            <Tag icon='people-outline' label={t('myPlaces.inTeam')} />
        </Row>
    );
}
