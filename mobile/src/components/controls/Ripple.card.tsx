import { Pressable } from 'react-native';

import type { RippleProps } from './Ripple';
import type { ReactElement } from 'react';

/** The page's own style sheet shows the press, which works before any script has come. */
export default function Ripple(props: RippleProps): ReactElement {
    return <Pressable {...props} />;
}
