import { useTranslation } from 'react-i18next';

import Screen from '@components/layout/Screen';

import PlaceForm from './PlaceForm';
import PlaceScreen from './PlaceScreen';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

/** Without a place, it makes a new one. */
export default function EditPlace({ route }: ScreenProps<'EditPlace' | 'NewPlace'>): ReactElement {
    const { t } = useTranslation();
    const placeId = route.params?.placeId;

    return placeId ? (
        <PlaceScreen placeId={placeId} title={t('placeForm.editTitle')}>
            {(place) => <PlaceForm place={place} />}
        </PlaceScreen>
    ) : (
        <Screen title={t('placeForm.newTitle')}>
            <PlaceForm />
        </Screen>
    );
}
