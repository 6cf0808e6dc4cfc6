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
    pins?: MapPin[];
    selectedId?: string | null;
    /** Null for a tap beside every pin. */
    onSelect?: (id: string | null) => void;
    /** One pin that a tap on the map moves. */
    movable?: { at: Coordinates | null; onMove: (to: Coordinates) => void };
}
