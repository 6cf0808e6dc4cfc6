import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type GeocodeMatch, type PlaceKind, placeKinds } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTracker } from '@providers/TrackerProvider';
import { useDraft } from '@hooks/useDraft';
import { useIsWide } from '@hooks/useIsWide';

import Choice from '@components/controls/Choice';
import SearchPill from '@components/forms/SearchPill';
import { deferred } from '@components/layout/deferred';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import PlaceMap from '@components/map/PlaceMap';

import { mapRadius } from '@util/places/nearby';
import { palette, sizes, space } from '@util/theme';

import { useInterruptedPhoto } from '../rating/useInterruptedPhoto';
import AreaSearch from './AreaSearch';
import NoneNearby from './NoneNearby';
import OnSite from './OnSite';
import PlaceRow from './PlaceRow';
import UnsentRatings from './UnsentRatings';
import { useAnchor, useNearbyPlaces } from './useNearbyPlaces';

const PreviewCard = deferred(() => import('./PreviewCard'));
/** After the first screen has settled, and before the signal goes. */
const PRELOAD_AFTER_MS = 3000;

export default function Nearby(): ReactElement {
    const { t } = useTranslation();
    const isWide = useIsWide();
    const { store } = useTracker();
    const centre = useStore(store, (whereabouts) => whereabouts.centre);
    const isLocating = useStore(store, ({ status }) => status === 'locating');
    const [area, setArea] = useDraft<GeocodeMatch>('area');
    const [q, setQ] = useState('');
    const [kind, setKind] = useState<PlaceKind>();
    const [selectedId, setSelectedId] = useState<string | null>(null);

    const origin = centre ?? area ?? null;
    const anchor = useAnchor(origin);
    const all = useNearbyPlaces(anchor, {});
    // The tapped chip answers first, and the rows follow.
    const listedKind = useDeferredValue(kind);
    const listed = useNearbyPlaces(anchor, { kind: listedKind, q: q || undefined });
    const selected = listed.items.find(({ id }) => id === selectedId);
    useInterruptedPhoto();

    useEffect(() => {
        const timer = setTimeout(() => void PreviewCard.preload().catch(console.warn), PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    const map = anchor && (
        <View style={isWide ? styles.fill : styles.strip}>
            <PlaceMap
                centre={anchor}
                radiusMetres={mapRadius(listed.items, anchor)}
                user={centre}
                pins={listed.items}
                selectedId={selectedId}
                onSelect={setSelectedId}
            />
        </View>
    );

    const header = (
        <View style={[styles.header, !anchor && styles.alone]}>
            <View style={styles.lead}>
                <UnsentRatings />
                <OnSite places={all.items} />
                {!centre && (area || !isLocating) && <AreaSearch area={area} onChange={setArea} />}
                {anchor && <SearchPill label={t('nearby.search')} onSearch={setQ} />}
            </View>
            {anchor && (
                <Choice
                    scrolls
                    label={t('nearby.kind')}
                    options={[
                        { value: undefined, label: t('common.all') },
                        ...placeKinds.map((value) => ({ value, label: t(`common.placeKinds.${value}`) }))
                    ]}
                    value={kind}
                    onChange={setKind}
                />
            )}
            {!isWide && map}
        </View>
    );

    return (
        <Screen isRoot title={t('common.tabs.nearby')}>
            <View style={styles.panes}>
                <View style={isWide && anchor ? styles.listPane : styles.fill}>
                    <PagedList
                        source={listed}
                        header={header}
                        empty={anchor ? <NoneNearby isFiltered={q !== '' || listedKind !== undefined} /> : <View />}
                        renderItem={(place) => <PlaceRow place={place} from={origin} />}
                    />
                </View>
                {isWide && map}
                {selected && (
                    <View style={[styles.preview, isWide && styles.overMap]}>
                        <PreviewCard
                            key={selected.id}
                            place={selected}
                            from={origin}
                            onClose={() => setSelectedId(null)}
                        />
                    </View>
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    fill: { flex: 1 },
    listPane: { width: sizes.listPane, borderEndWidth: 1, borderColor: palette.line },
    header: { gap: space.s, backgroundColor: palette.white },
    alone: { paddingBottom: space.s },
    lead: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.column,
        gap: space.s,
        paddingHorizontal: space.m,
        paddingTop: space.xs
    },
    strip: { height: 230 },
    preview: {
        position: 'absolute',
        start: sizes.cardInset,
        end: sizes.cardInset,
        bottom: sizes.cardInset,
        alignItems: 'center',
        pointerEvents: 'box-none'
    },
    overMap: { start: sizes.listPane + sizes.cardInset }
});
