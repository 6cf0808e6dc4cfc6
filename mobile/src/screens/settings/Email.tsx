import type { ScreenProps } from '@util/navigation/screenMap';

export default function Email(_props: ScreenProps<'Email'>): null {
    return null;
}
