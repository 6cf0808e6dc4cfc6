import type { ScreenProps } from '@util/navigation/screenMap';

export default function ScanCard(_props: ScreenProps<'ScanCard'>): null {
    return null;
}
