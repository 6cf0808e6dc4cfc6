import { useEffect } from 'react';

import { create } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import { type TabName, tabsOfRole } from '@util/navigation/screenMap';

import { useAllPages } from './useAllPages';
import { useApiPages, useRefresh } from './useApi';

import type { Workplace } from '@quietword/contract';

const MEMBER_TABS: TabName[] = ['inbox', 'redeem', 'settings'];

/** The member who has asked to add a place of their own. */
export const useWouldBeOwner = create<string | null>(() => null);

/** All the places that the user owns or works for. */
export function useWorkplaces(): Workplace[] {
    const isBusiness = useAccount().user.role === 'business';
    return useAllPages(useApiPages('listWorkplaces', { query: {} }, { enabled: isBusiness })).items;
}

/** The role's tabs, less those of an owner for someone who is only in teams. */
export function useTabs(): TabName[] {
    const { conversations, user } = useAccount();
    const workplaces = useWorkplaces();
    const refresh = useRefresh();
    const isOwner = useWouldBeOwner() === user.id || workplaces.some((place) => place.isOwner);

    useEffect(
        () => conversations.listen(({ event }) => void (event === 'team:changed' && refresh(['listWorkplaces']))),
        [conversations, refresh]
    );
    return workplaces.length > 0 && !isOwner ? MEMBER_TABS : tabsOfRole[user.role ?? 'consumer'];
}
