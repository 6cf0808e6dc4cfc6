import type { ScreenProps } from '@util/navigation/screenMap';

export default function Team(_props: ScreenProps<'Team'>): null {
    return null;
}
