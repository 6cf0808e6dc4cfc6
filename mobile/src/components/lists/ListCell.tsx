import { View, type ViewProps } from 'react-native';

import type { ReactElement, Ref } from 'react';

export interface ListCellProps extends ViewProps {
    index: number;
    ref?: Ref<View>;
}

/** FlashList's holder of one row. A phone's screen reader goes by position, so recycling can't upset its order. */
export default function ListCell({ index: _index, ...rest }: ListCellProps): ReactElement {
    return <View {...rest} />;
}
