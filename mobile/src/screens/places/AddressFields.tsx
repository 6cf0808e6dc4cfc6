import { StyleSheet, View } from 'react-native';

import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';
import { useSettled } from '@hooks/useSettled';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import IconButton from '@components/controls/IconButton';
import TextField from '@components/forms/TextField';
import { deferred } from '@components/layout/deferred';
import PinCheck from '@components/map/PinCheck';
import { useHasStreetMap } from '@components/map/useHasStreetMap';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { problemText } from '@util/language/errorTexts';
import { radii, space } from '@util/theme';
import { pinProblem } from '@util/typed/coordinates';

import { usePinFinder } from './usePinFinder';

import type { Action } from '@hooks/useAction';
import type { Edits } from '@hooks/useEdits';
import type { PlaceFields } from '@util/places/placeFields';
import type { ReactElement } from 'react';

interface AddressFieldsProps {
    edits: Edits<PlaceFields>;
    save: Action<boolean>;
}

const StreetMap = deferred(() => import('@components/map/StreetMap'));

export default function AddressFields({ edits, save }: AddressFieldsProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const hasStreetMap = useHasStreetMap();
    const { fields, change } = edits;
    const { pin, centre, matches, chosen, advice, find, takePosition, choose, typePin, movePin } = usePinFinder(edits);
    const settledAddress = useSettled(fields.address);
    // Without streets to look at, only the manager's own places are worth choosing.
    const options = matches.flatMap(({ label, isOwn }, value) => (hasStreetMap || isOwn ? { label, value } : []));

    function pinError(): string | undefined {
        if (pin) return undefined;
        const problem = pinProblem(fields.pin);
        // These two are no half-typed text, so they need not wait for Save.
        if (problem.reason !== 'not_coordinates') return problemText(problem);
        return save.fieldError('pin') && (fields.pin.trim() === '' ? t('pin.required') : problemText(problem));
    }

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
                trailing={
                    <IconButton icon='search' label={t('placeForm.find')} onPress={find.run} disabled={find.isBusy} />
                }
            />
            {options.length > 0 && (
                <Choice<number | undefined>
                    label={t('placeForm.find')}
                    options={options}
                    value={chosen}
                    onChange={(index = 0) => choose(index)}
                />
            )}
            <Text role='heading' aria-level={2} variant='name' style={styles.heading}>
                {t('map.pin')}
            </Text>
            <Text tone='muted'>{t('pin.why', { distance: formats.distance(limits.onSiteMetres) })}</Text>
            {advice && (
                <Notice
                    kind='waiting'
                    icon='location-outline'
                    text={t(`pin.${advice === 'areaOnly' && !hasStreetMap ? 'noMatch' : advice}`)}
                />
            )}
            <Button
                kind='outlined'
                icon='locate'
                label={t('pin.here')}
                onPress={takePosition.run}
                isBusy={takePosition.isBusy}
            />
            <TextField
                label={t('pin.link')}
                hint={t('pin.linkHint')}
                value={fields.pin}
                onChangeText={typePin}
                {...save.field('pin')}
                error={pinError()}
                autoCapitalize='none'
                autoCorrect={false}
            />
            {hasStreetMap && centre && (
                <>
                    <View style={styles.map}>
                        <StreetMap
                            centre={centre}
                            radiusMetres={limits.onSiteMetres}
                            movable={{ at: pin, onMove: movePin }}
                        />
                    </View>
                    <Text variant='caption' tone='muted'>
                        {t('pin.tapMap')}
                    </Text>
                </>
            )}
            {pin && <PinCheck address={settledAddress} pin={pin} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: space.s },
    heading: { marginTop: space.s },
    map: { height: 240, overflow: 'hidden', borderRadius: radii.card }
});
