import { StyleSheet } from 'react-native';

import Line from '@components/layout/Line';

import { space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface VerdictsProps {
    children: ReactNode;
}

/** The buttons at the foot of a row. */
export default function Verdicts({ children }: VerdictsProps): ReactElement {
    return <Line style={styles.verdicts}>{children}</Line>;
}

const styles = StyleSheet.create({ verdicts: { marginTop: space.s } });
