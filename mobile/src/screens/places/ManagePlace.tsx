import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Icon from '@components/images/Icon';
import ScrollBody from '@components/layout/ScrollBody';
import Row from '@components/lists/Row';
import UserText from '@components/text/UserText';

import { goTo } from '@util/navigation/navigate';

import ClosePlace from './ClosePlace';
import OwnPlaceRow from './OwnPlaceRow';
import PlaceScreen from './PlaceScreen';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

const PARTS = [
    { screen: 'EditPlace', icon: 'create-outline', title: 'placeForm.editTitle' },
    { screen: 'Questionnaire', icon: 'list-outline', title: 'questionnaire.title' },
    { screen: 'Offers', icon: 'gift-outline', title: 'offers.title' },
    { screen: 'Spots', icon: 'qr-code-outline', title: 'spots.title' },
    { screen: 'Team', icon: 'people-outline', title: 'myPlaces.team' }
] as const;

export default function ManagePlace({ route }: ScreenProps<'ManagePlace'>): ReactElement {
    const { placeId } = route.params;
    const { t } = useTranslation();
    useRefreshWhileShown('getPlace');

    return (
        <PlaceScreen placeId={placeId}>
            {(place) => (
                <ScrollBody rows>
                    <OwnPlaceRow place={place} />
                    {place.status === 'suspended' && <OperatorContact />}
                    {PARTS.map(({ screen, icon, title }) => (
                        <Row
                            key={screen}
                            title={t(title)}
                            leading={<Icon name={icon} />}
                            trailing={<Icon name='chevron-forward' tone='muted' />}
                            onPress={() => goTo(screen, { placeId })}
                        />
                    ))}
                    <ClosePlace place={place} />
                </ScrollBody>
            )}
        </PlaceScreen>
    );
}

/** No edit lifts a suspension, so this is the way on. */
function OperatorContact(): ReactElement | null {
    const { t } = useTranslation();
    const contact = useApi('getSite', {}).data?.operatorContact;
    if (!contact) return null;

    return (
        <Row title={t('privacy.contactTitle')} leading={<Icon name='mail-outline' />}>
            <UserText inRow selectable>
                {contact}
            </UserText>
        </Row>
    );
}
