import { create } from 'zustand';

import { useSession } from '@util/account/session';

const useTyped = create<string>(() => '');

useSession.subscribe(() => useTyped.setState(''));

/** The address goes along between the ways to sign in, and is forgotten once one of them has worked. */
export function useTypedEmail(): [string, (email: string) => void] {
    return [useTyped(), (email) => useTyped.setState(email)];
}
