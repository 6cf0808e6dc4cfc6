import { deferred } from '@components/layout/deferred';

import Plot from './Plot';
import { useHasStreetMap } from './useHasStreetMap';

import type { StreetMapProps } from './mapProps';
import type { ReactElement } from 'react';

const StreetMap = deferred(() => import('./StreetMap'));

/** Fills its parent: Google's map where there is a key that works, and otherwise the plain plot. */
export default function PlaceMap(props: StreetMapProps): ReactElement {
    return useHasStreetMap() ? <StreetMap {...props} /> : <Plot {...props} />;
}
