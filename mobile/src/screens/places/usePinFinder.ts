import { useState } from 'react';

import { useTracker } from '@providers/TrackerProvider';
import { type Action, useAction } from '@hooks/useAction';

import { call } from '@util/account/session';
import { readCoordinates, writeCoordinates } from '@util/typed/coordinates';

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

/** The ways to a place's pin: its address, the device's position, typed coordinates and the map. */
export function usePinFinder({ fields, change }: Edits<PlaceFields>): PinFinder {
    const { locate } = useTracker();
    const pin = readCoordinates(fields.pin);
    const [finding, setFinding] = useState<Finding>({ matches: [] });
    // Apart from the pin, so that the map holds still while the pin is moved on it.
    const [centre, setCentre] = useState(pin);

    function setPin(text: string): void {
        change({ pin: text });
        setFinding(({ matches }) => ({ matches }));
    }

    function typePin(typed: string): void {
        setPin(typed);
        setCentre(readCoordinates(typed) ?? centre);
    }

    function choose(matches: GeocodeMatch[], chosen: number): void {
        const match = matches[chosen];
        if (!match) return setFinding({ matches, advice: 'noMatch' });
        // A pin in the middle of a town would stop everyone on site from rating.
        const isExact = match.kind === 'place';
        if (isExact) change({ pin: writeCoordinates(match) });
        setCentre(match);
        setFinding({ matches, chosen, advice: isExact ? undefined : 'areaOnly' });
    }

    const find = useAction(async () => {
        const matches = (await call('geocode', { query: { q: fields.address } })).items.slice(0, SHOWN_MATCHES);
        // A pin that is already set moves only on a tap.
        if (pin && matches[0]?.kind === 'place') setFinding({ matches });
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
        movePin: (to) => setPin(writeCoordinates(to))
    };
}
