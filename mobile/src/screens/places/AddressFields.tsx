import { StyleSheet, View } from 'react-native';

import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import TextField from '@components/forms/TextField';
import { deferred } from '@components/layout/deferred';
import Line from '@components/layout/Line';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { radii, space } from '@util/theme';

import { usePinFinder } from './usePinFinder';

import type { Action } from '@hooks/useAction';
import type { Edits } from '@hooks/useEdits';
import type { PlaceFields } from '@util/places/placeFields';
import type { ReactElement } from 'react';

interface AddressFieldsProps {
    edits: Edits<PlaceFields>;
    save: Action<void>;
}

const PlaceMap = deferred(() => import('@components/map/PlaceMap'));

export default function AddressFields({ edits, save }: AddressFieldsProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { fields, change } = edits;
    const { pin, centre, matches, chosen, advice, find, takePosition, choose, typePin, movePin } = usePinFinder(edits);
    const pinError = pin ? undefined : save.fieldError('pin');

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
                {...save.field('address')}
                error={find.errorText ?? save.fieldError('address')}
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
                    onChange={(index = 0) => choose(index)}
                />
            )}
            {advice && <Notice kind='waiting' icon='location-outline' text={t(`placeForm.${advice}`)} />}
            <TextField
                label={t('placeForm.coordinates')}
                hint={t('placeForm.coordinatesHint', { distance: formats.distance(limits.onSiteMetres) })}
                value={fields.pin}
                onChangeText={typePin}
                {...save.field('pin')}
                error={pinError && fields.pin.trim() === '' ? t('placeForm.pinRequired') : pinError}
                autoCapitalize='none'
                autoCorrect={false}
            />
            {centre && (
                <>
                    <View style={styles.map}>
                        <PlaceMap
                            centre={centre}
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
