import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

import { weights } from './theme';

// expo-font can't give one family several weights on the web.
const files = { [weights.regular]: regular, [weights.medium]: medium, [weights.bold]: bold };
for (const [weight, address] of Object.entries(files)) {
    document.fonts.add(new FontFace('Inter', `url("${address}")`, { weight, display: 'swap' }));
}

export const typeface = 'Inter, system-ui, sans-serif';
