import type { QueryProviderProps } from './QueryProvider';
import type { ReactNode } from 'react';

export default function QueryProvider({ children }: QueryProviderProps): ReactNode {
    return children;
}
