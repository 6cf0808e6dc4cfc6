import type { ScreenProps } from '@util/navigation/screenMap';

export default function Terms(_props: ScreenProps<'Terms'>): null {
    return null;
}
