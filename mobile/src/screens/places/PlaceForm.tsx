import { type Place, placeKinds } from '@quietword/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEdits } from '@hooks/useEdits';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import EditsForm from '@components/forms/EditsForm';
import TextField from '@components/forms/TextField';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { placeFieldsOf, zoneOfPin } from '@util/places/placeFields';
import { readCoordinates } from '@util/typed/coordinates';

import AddressFields from './AddressFields';
import DateTimeField from './DateTimeField';
import LogoField from './LogoField';
import TimeZoneField from './TimeZoneField';
import { useSavePlace } from './useSavePlace';

import type { ReactElement } from 'react';

interface PlaceFormProps {
    place?: Place;
}

const EVENT_DATES = ['startsAt', 'endsAt'] as const;

export default function PlaceForm({ place }: PlaceFormProps): ReactElement {
    const { t, i18n } = useTranslation();
    const edits = useEdits(`place.${place?.id ?? 'new'}`, placeFieldsOf(place));
    const { fields, change } = edits;
    const { save, doubts, dismissDoubts } = useSavePlace(edits, place);
    const pin = readCoordinates(fields.pin, i18n.language);
    const { data: pinZone = place?.timeZone } = useQuery({
        queryKey: ['getTimeZone', pin, place?.timeZone],
        queryFn: pin ? () => zoneOfPin(call, pin, place) : skipToken,
        placeholderData: (previous) => previous
    });
    const timeZone = fields.timeZone || pinZone;

    return (
        <EditsForm save={{ ...save, run: () => save.run(false) }} edits={edits}>
            {fields.clientId && !save.isBusy && (
                <Notice icon='information-circle-outline' text={t('placeForm.triedBefore')}>
                    <Button kind='outlined' label={t('placeForm.startAnother')} onPress={edits.discard} />
                </Notice>
            )}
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
            {timeZone && (
                <TimeZoneField
                    value={timeZone}
                    onChange={(chosen) => change({ timeZone: chosen })}
                    error={save.fieldError('timeZone')}
                />
            )}
            <LogoField
                edits={edits}
                savedUrl={place?.logoUrl}
                error={save.fieldError('photo') ?? (save.fieldError('logoId') && t('placeForm.logoGone'))}
            />
            {doubts.length > 0 && (
                <ConfirmSheet
                    title={t('placeForm.doubts.title')}
                    confirmLabel={t('placeForm.doubts.save')}
                    action={{ ...save, run: () => save.run(true) }}
                    onClose={dismissDoubts}
                >
                    {doubts.map((doubt) => (
                        <Text key={doubt}>{t(`placeForm.doubts.${doubt}`)}</Text>
                    ))}
                </ConfirmSheet>
            )}
        </EditsForm>
    );
}
