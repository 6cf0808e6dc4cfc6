import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Coordinates, type GeocodeMatch, limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useLocation } from '@providers/LocationProvider';
import { useAction } from '@hooks/useAction';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/Button';
import Choice from '@components/Choice';
import { deferred } from '@components/deferred';
import Line from '@components/Line';
import Notice from '@components/Notice';
import Text from '@components/Text';
import TextField from '@components/TextField';

import { call } from '@util/account/session';
import { radii, space } from '@util/theme';
import { readCoordinates, writeCoordinates } from '@util/typed/coordinates';

import type { Action } from '@hooks/useAction';
import type { Edits } from '@hooks/useEdits';
import type { PlaceFields } from '@util/places/placeFields';

interface AddressFieldsProps {
    edits: Edits<PlaceFields>;
    fieldError: Action<void>['fieldError'];
}

const SHOWN_MATCHES = 4;

const PlaceMap = deferred(() => import('@components/map/PlaceMap'));

export default function AddressFields({ edits: { fields, change }, fieldError }: AddressFieldsProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { locate } = useLocation();
    const pin = readCoordinates(fields.pin);
    const [matches, setMatches] = useState<GeocodeMatch[]>([]);
    const [chosen, setChosen] = useState<number>();
    const [advice, setAdvice] = useState<'noMatch' | 'areaOnly' | 'noPosition'>();
    // Apart from the pin, so that the map holds still while the pin is moved on it.
    const [centre, setCentre] = useState(pin);
    const shownCentre = centre ?? pin;

    function movePin(to: Coordinates): void {
        change({ pin: writeCoordinates(to) });
        setAdvice(undefined);
    }

    function choose(found: GeocodeMatch[], index: number): void {
        const match = found[index];
        setMatches(found);
        setChosen(index);
        setAdvice(match ? 'areaOnly' : 'noMatch');
        if (match) setCentre(match);
        // A pin in the middle of a town would stop everyone on site from rating.
        if (match?.kind === 'place') movePin(match);
    }

    const find = useAction(async () => {
        const found = (await call('geocode', { query: { q: fields.address } })).items.slice(0, SHOWN_MATCHES);
        if (!pin || found[0]?.kind !== 'place') return choose(found, 0);
        // A pin that is already set moves only on a tap.
        setMatches(found);
        setChosen(undefined);
        setAdvice(undefined);
    });
    const takePosition = useAction(
        async () => {
            const fix = await locate();
            if (!fix) return setAdvice('noPosition');
            movePin(fix);
            setCentre(fix);
        },
        { toastsErrors: true }
    );
    const pinError = pin ? undefined : fieldError('pin');

    return (
        <View style={styles.fields}>
            <TextField
                label={t('placeForm.address')}
                value={fields.address}
                onChangeText={(address) => {
                    change({ address });
                    if (find.error) find.reset();
                }}
                onSubmitEditing={() => find.run()}
                error={find.errorText ?? fieldError('address')}
                enterKeyHint='search'
            />
            <Line>
                <Button
                    kind='outlined'
                    icon='search'
                    label={t('placeForm.find')}
                    onPress={find.run}
                    isBusy={find.isBusy}
                    style={styles.grows}
                />
                <Button
                    kind='outlined'
                    icon='locate'
                    label={t('location.use')}
                    onPress={takePosition.run}
                    isBusy={takePosition.isBusy}
                    style={styles.grows}
                />
            </Line>
            {matches.length > 0 && (
                <Choice<number | undefined>
                    label={t('placeForm.find')}
                    options={matches.map(({ label }, value) => ({ label, value }))}
                    value={chosen}
                    onChange={(index = 0) => choose(matches, index)}
                />
            )}
            {advice && <Notice kind='waiting' icon='location-outline' text={t(`placeForm.${advice}`)} />}
            <TextField
                label={t('placeForm.coordinates')}
                hint={t('placeForm.coordinatesHint', { distance: formats.distance(limits.onSiteMetres) })}
                value={fields.pin}
                onChangeText={(typed) => {
                    change({ pin: typed });
                    setCentre(readCoordinates(typed) ?? centre);
                    setAdvice(undefined);
                }}
                error={pinError && fields.pin.trim() === '' ? t('placeForm.pinRequired') : pinError}
                autoCapitalize='none'
                autoCorrect={false}
            />
            {shownCentre && (
                <>
                    <View style={styles.map}>
                        <PlaceMap
                            centre={shownCentre}
                            radiusMetres={limits.onSiteMetres}
                            movable={{ at: pin, onMove: movePin }}
                        />
                    </View>
                    <Text variant='caption' tone='muted'>
                        {t('placeForm.movePin')}
                    </Text>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: space.s },
    grows: { flexGrow: 1 },
    map: { height: 240, overflow: 'hidden', borderRadius: radii.card }
});
