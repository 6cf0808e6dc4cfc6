import { useWindowDimensions } from 'react-native';

import { sizes } from '@util/theme';

export function useIsWide(): boolean {
    return useWindowDimensions().width >= sizes.wideWindow;
}
