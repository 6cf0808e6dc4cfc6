import type { Coordinates } from '@quietword/contract';

export interface MapPin extends Coordinates {
    id: string;
    name: string;
}

export interface MapProps {
    centre: Coordinates;
    /** How far from the centre the map shows at first. */
    radiusMetres: number;
    user?: Coordinates | null;
    /** The most important first. */
    pins?: MapPin[];
    selectedId?: string | null;
    /** Null for a tap beside every pin. */
    onSelect?: (id: string | null) => void;
    /** The middle of the view, whenever it comes to rest. It must keep its identity, as a state setter does. */
    onRest?: (middle: Coordinates) => void;
}

/** Only a map with streets can tell where a door is. */
export interface StreetMapProps extends MapProps {
    /** One pin that a tap or a drag moves. */
    movable?: { at: Coordinates | null; onMove: (to: Coordinates) => void };
}
