import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Coordinates, type GeocodeMatch, type Place, type PlaceKind, placeKinds } from '@quietword/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTracker } from '@providers/TrackerProvider';
import { useDraft } from '@hooks/useDraft';
import { useIsWide } from '@hooks/useIsWide';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import IconButton from '@components/controls/IconButton';
import SearchPill from '@components/forms/SearchPill';
import { deferred } from '@components/layout/deferred';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';

import { push } from '@util/navigation/navigate';
import { palette, sizes, space } from '@util/theme';

import { useInterruptedPhoto } from '../rating/useInterruptedPhoto';
import AreaSearch from './AreaSearch';
import NearbyMap from './NearbyMap';
import NoneNearby from './NoneNearby';
import OnSite from './OnSite';
import PlaceRow from './PlaceRow';
import UnsentRatings from './UnsentRatings';
import { useAnchor, useForgetUnlisted, useNearbyPlaces } from './useNearbyPlaces';

const PreviewCard = deferred(() => import('./PreviewCard'));
/** After the first screen has settled, and before the signal goes. */
const PRELOAD_AFTER_MS = 3000;
const REFRESH_MS = 30_000;

export default function Nearby(): ReactElement {
    const { t } = useTranslation();
    const isWide = useIsWide();
    const { store } = useTracker();
    const centre = useStore(store, (whereabouts) => whereabouts.centre);
    const isLocating = useStore(store, ({ status }) => status === 'locating');
    const [area, setArea] = useDraft<GeocodeMatch>('area');
    const [q, setQ] = useState('');
    const [kind, setKind] = useState<PlaceKind>();
    const [tapped, setTapped] = useState<Place>();
    const [pointOnMap, setPointOnMap] = useState<Coordinates | null>(null);

    const home = useAnchor(centre ?? area ?? null);
    const atHome = useNearbyPlaces(home, {});
    const anchor = home && (pointOnMap ?? home);
    const origin = centre ?? anchor;
    // The tapped chip answers first, and the rows follow.
    const filter = { kind: useDeferredValue(kind), q: q || undefined };
    const listed = useNearbyPlaces(anchor, filter);
    const selected = listed.items.find(({ id }) => id === tapped?.id) ?? tapped;
    useForgetUnlisted(home, atHome);
    useRefreshWhileShown('findPlaces', REFRESH_MS);
    useInterruptedPhoto();

    useEffect(() => {
        const timer = setTimeout(() => void PreviewCard.preload().catch(console.warn), PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    function chooseArea(match: GeocodeMatch | undefined): void {
        setArea(match);
        setPointOnMap(null);
        setTapped(undefined);
    }

    const map = anchor && (
        <View style={isWide ? styles.fill : styles.strip}>
            <NearbyMap
                centre={anchor}
                user={centre}
                listed={listed.items}
                filter={filter}
                selected={selected}
                onSelect={setTapped}
                onSearchAt={setPointOnMap}
            />
        </View>
    );

    const header = (
        <View style={[styles.header, !anchor && styles.alone]}>
            <View style={styles.lead}>
                <UnsentRatings />
                <OnSite places={atHome.items} />
                {!centre && !pointOnMap && (area || !isLocating) && <AreaSearch area={area} onChange={chooseArea} />}
                {pointOnMap && (
                    <Button
                        kind='plain'
                        icon='return-up-back'
                        label={centre || !area ? t('nearby.backToMe') : t('nearby.backTo', { name: area.label })}
                        onPress={() => setPointOnMap(null)}
                    />
                )}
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
        <Screen
            isRoot
            title={t('common.tabs.nearby')}
            actions={<IconButton icon='qr-code-outline' label={t('scan.title')} onPress={() => push('ScanCard')} />}
        >
            <View style={styles.panes}>
                <View style={isWide && anchor ? styles.listPane : styles.fill}>
                    <PagedList
                        source={listed}
                        header={header}
                        empty={
                            anchor ? (
                                <NoneNearby
                                    isFiltered={Boolean(filter.q ?? filter.kind)}
                                    areaName={centre || pointOnMap ? undefined : area?.label}
                                />
                            ) : (
                                <View />
                            )
                        }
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
                            onClose={() => setTapped(undefined)}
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
