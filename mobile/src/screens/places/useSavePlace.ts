import { useState } from 'react';

import { ApiError } from '@quietword/client/api/ApiError';
import { serverNow } from '@quietword/client/api/serverClock';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@hooks/useAction';
import { useCorrections } from '@hooks/useCorrections';

import { call } from '@util/account/session';
import { newId } from '@util/device/newId';
import { goTo } from '@util/navigation/navigate';
import { photoFiles } from '@util/photos/photoFiles';
import {
    type Doubt,
    doubtsAbout,
    type PlaceBody,
    placeBodyOf,
    placeChangeOf,
    type PlaceFields,
    zoneOfPin
} from '@util/places/placeFields';
import { showToast } from '@util/toast';
import { readCoordinates } from '@util/typed/coordinates';

import type { Edits } from '@hooks/useEdits';
import type { Place } from '@quietword/contract';

interface SavePlace {
    /** Its input is true once the manager has seen the doubts. */
    save: Action<boolean>;
    doubts: Doubt[];
    dismissDoubts: () => void;
}

const SHOWN_FIELDS = ['name', 'address', 'pin', 'openingHours', 'startsAt', 'endsAt', 'timeZone', 'photo', 'logoId'];
const ALSO_CORRECTED_BY: Record<string, (keyof PlaceFields)[]> = {
    startsAt: ['kind'],
    endsAt: ['kind', 'startsAt'],
    photo: ['logo'],
    logoId: ['logo']
};

/** The `logoId` to send, which is undefined for a logo that stays. */
async function logoIdOf(logo: PlaceFields['logo']): Promise<string | null | undefined> {
    if (logo === null) return null;
    if (logo === 'saved') return undefined;
    if ('id' in logo) return logo.id;
    const form = await photoFiles.formOf(logo.uri);
    if (!form) throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
    return (await call('uploadPhoto', { form })).id;
}

export function useSavePlace({ fields, change, discard }: Edits<PlaceFields>, place?: Place): SavePlace {
    const { t, i18n } = useTranslation();
    const [doubts, setDoubts] = useState<Doubt[]>([]);

    async function create(body: PlaceBody): Promise<void> {
        const clientId = fields.clientId ?? newId();
        change({ clientId });
        const { id } = await call('createPlace', { body: { ...body, clientId } });
        // An earlier try may have made it already, from what the form held then.
        if (fields.clientId) await call('changePlace', { params: { id }, body });
    }

    const save = useAction(
        async (isSure: boolean) => {
            setDoubts([]);
            const pin = readCoordinates(fields.pin, i18n.language);
            const timeZone = fields.timeZone?.trim() || (pin ? await zoneOfPin(call, pin, place) : undefined);
            const body = placeBodyOf(fields, timeZone, i18n.language);
            const changes = place ? placeChangeOf(place, body) : body;
            const found = isSure ? [] : doubtsAbout(changes, serverNow());
            if (found.length > 0) return setDoubts(found);

            const logoId = await logoIdOf(fields.logo);
            if (place) {
                await call('changePlace', { params: { id: place.id }, body: { ...changes, logoId } });
                goTo('ManagePlace', { placeId: place.id });
            } else {
                await create({ ...body, logoId });
                goTo('MyPlaces');
            }
            showToast(t('common.saved'));
            discard();
        },
        { refreshes: ['listMyPlaces', 'listWorkplaces', 'getPlace', 'getReport'], fields: SHOWN_FIELDS }
    );

    return { save: useCorrections(save, fields, ALSO_CORRECTED_BY), doubts, dismissDoubts: () => setDoubts([]) };
}
