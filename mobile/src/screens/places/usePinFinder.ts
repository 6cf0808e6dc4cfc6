import { useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useTracker } from '@providers/TrackerProvider';
import { type Action, useAction } from '@hooks/useAction';
import { useApi } from '@hooks/useApi';
import { useSettled } from '@hooks/useSettled';

import { call } from '@util/account/session';
import { readCoordinates, writeCoordinates } from '@util/typed/coordinates';
import { completePlusCode, readShortPlusCode } from '@util/typed/plusCodes';

import type { Edits } from '@hooks/useEdits';
import type { Coordinates, GeocodeMatch } from '@quietword/contract';
import type { PlaceFields } from '@util/places/placeFields';

interface Finding {
    matches: GeocodeMatch[];
    chosen?: number;
    advice?: 'noMatch' | 'areaOnly' | 'noPosition';
}

interface PinFinder extends Finding {
    pin: Coordinates | null;
    centre: Coordinates | null;
    find: Action<void>;
    takePosition: Action<void>;
    choose: (index: number) => void;
    typePin: (typed: string) => void;
    movePin: (to: Coordinates) => void;
}

const SHOWN_MATCHES = 4;

/** The full form of a short plus code, by the town that follows it or else by the address. */
function useCompletedPlusCode({ pin, address }: PlaceFields): string | null {
    const short = readShortPlusCode(pin);
    const town = short?.town || address.trim();
    const q = useSettled(short ? town : '');
    const matches = useApi('geocode', { query: { q } }, { enabled: q !== '' }).data?.items;
    const area = q === town ? matches?.find(({ kind }) => kind !== 'place') : undefined;
    return short && area ? completePlusCode(short.code, area) : null;
}

/** The ways to a place's pin: the device's position, a link, a code or coordinates, its address, and a street map. */
export function usePinFinder({ fields, change }: Edits<PlaceFields>): PinFinder {
    const { i18n } = useTranslation();
    const { locate } = useTracker();
    const pin = readCoordinates(fields.pin, i18n.language);
    const [finding, setFinding] = useState<Finding>({ matches: [] });
    // Apart from the pin, so that the map holds still while the pin is moved on it.
    const [centre, setCentre] = useState(pin);

    function setPin(text: string): void {
        change({ pin: text });
        setFinding(({ matches }) => ({ matches }));
    }

    function typePin(typed: string): void {
        setPin(typed);
        setCentre(readCoordinates(typed, i18n.language));
    }

    const completed = useCompletedPlusCode(fields);
    useEffect(() => {
        if (completed) change({ pin: completed });
    }, [completed, change]);

    function choose(matches: GeocodeMatch[], chosen: number): void {
        const match = matches[chosen];
        if (!match) return setFinding({ matches, advice: 'noMatch' });
        // A pin in the middle of a town, or at a namesake, would stop everyone on site from rating.
        if (match.isOwn) change({ pin: writeCoordinates(match) });
        setCentre(match);
        setFinding({ matches, chosen, advice: match.isOwn ? undefined : 'areaOnly' });
    }

    const find = useAction(async () => {
        const matches = (await call('geocode', { query: { q: fields.address } })).items.slice(0, SHOWN_MATCHES);
        // A pin that is already set moves only on a tap.
        if (pin && matches[0]?.isOwn) setFinding({ matches });
        else choose(matches, 0);
    });
    const takePosition = useAction(
        async () => {
            const fix = await locate();
            if (fix) typePin(writeCoordinates(fix));
            else setFinding(({ matches }) => ({ matches, advice: 'noPosition' }));
        },
        { toastsErrors: true }
    );

    return {
        ...finding,
        pin,
        centre: centre ?? pin,
        find,
        takePosition,
        typePin,
        choose: (index) => choose(finding.matches, index),
        movePin(to) {
            setCentre(centre ?? pin);
            setPin(writeCoordinates(to));
        }
    };
}
