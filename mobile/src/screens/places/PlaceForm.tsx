import { ApiError } from '@quietword/client/api/ApiError';
import { type Place, placeKinds } from '@quietword/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useClientId } from '@hooks/useClientId';
import { useEdits } from '@hooks/useEdits';

import Choice from '@components/controls/Choice';
import EditsForm from '@components/forms/EditsForm';
import TextField from '@components/forms/TextField';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { photoFiles } from '@util/photos/photoFiles';
import { placeBodyOf, placeChangeOf, type PlaceFields, placeFieldsOf, zoneOfPin } from '@util/places/placeFields';
import { showToast } from '@util/toast';
import { readCoordinates } from '@util/typed/coordinates';

import AddressFields from './AddressFields';
import DateTimeField from './DateTimeField';
import LogoField from './LogoField';

import type { ReactElement } from 'react';

interface PlaceFormProps {
    place?: Place;
}

const SHOWN_FIELDS = ['name', 'address', 'pin', 'openingHours', 'startsAt', 'endsAt', 'timeZone', 'photo'];
const EVENT_DATES = ['startsAt', 'endsAt'] as const;

export default function PlaceForm({ place }: PlaceFormProps): ReactElement {
    const { t } = useTranslation();
    const edits = useEdits(`place.${place?.id ?? 'new'}`, placeFieldsOf(place));
    const { fields, change } = edits;
    const clientIdOf = useClientId();
    const pin = readCoordinates(fields.pin);
    const { data: pinZone = place?.timeZone } = useQuery({
        queryKey: ['getTimeZone', pin, place?.timeZone],
        queryFn: pin ? () => zoneOfPin(call, pin, place) : skipToken,
        placeholderData: (previous) => previous
    });

    function discard(): void {
        if (fields.logo && fields.logo !== 'saved') photoFiles.discard(fields.logo.uri);
        edits.discard();
    }

    const save = useAction(
        async () => {
            const body = placeBodyOf(
                fields,
                fields.timeZone?.trim() || (pin ? await zoneOfPin(call, pin, place) : undefined)
            );
            const logoId = await uploaded(fields.logo);
            if (place) {
                await call('changePlace', {
                    params: { id: place.id },
                    body: { ...placeChangeOf(place, body), logoId }
                });
                goTo('ManagePlace', { placeId: place.id });
            } else {
                await call('createPlace', { body: { ...body, logoId, clientId: clientIdOf(fields) } });
                goTo('MyPlaces');
            }
            showToast(t('common.saved'));
            discard();
        },
        { refreshes: ['listMyPlaces', 'getPlace', 'getReport'], fields: SHOWN_FIELDS }
    );

    return (
        <EditsForm save={save} edits={{ ...edits, discard }}>
            <TextField
                label={t('placeForm.name')}
                value={fields.name}
                onChangeText={(name) => change({ name })}
                {...save.field('name')}
            />
            <Choice
                label={t('placeForm.kind')}
                options={placeKinds.map((kind) => ({ value: kind, label: t(`common.placeKinds.${kind}`) }))}
                value={fields.kind}
                onChange={(kind) => change({ kind })}
            />
            <AddressFields edits={edits} save={save} />
            {fields.kind === 'event' ? (
                EVENT_DATES.map((field) => (
                    <DateTimeField
                        key={field}
                        label={t(`placeForm.${field}`)}
                        value={fields[field]}
                        onChange={(time) => change({ [field]: time })}
                        {...save.field(field)}
                    />
                ))
            ) : (
                <TextField
                    label={t('placeForm.openingHours')}
                    value={fields.openingHours}
                    onChangeText={(openingHours) => change({ openingHours })}
                    {...save.field('openingHours')}
                    multiline
                />
            )}
            <TextField
                label={t('placeForm.timeZone')}
                hint={t('placeForm.timeZoneHint')}
                value={fields.timeZone ?? pinZone ?? ''}
                placeholder={pinZone}
                onChangeText={(timeZone) => change({ timeZone })}
                {...save.field('timeZone')}
                autoCapitalize='none'
                autoCorrect={false}
            />
            <LogoField edits={edits} savedUrl={place?.logoUrl} error={save.fieldError('photo')} />
        </EditsForm>
    );
}

/** The `logoId` to send, which is undefined for a logo that stays. */
async function uploaded(logo: PlaceFields['logo']): Promise<string | null | undefined> {
    if (logo === null) return null;
    if (logo === 'saved') return undefined;
    const form = await photoFiles.formOf(logo.uri);
    if (!form) throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
    return (await call('uploadPhoto', { form })).id;
}
