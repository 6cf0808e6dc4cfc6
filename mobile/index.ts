import '@util/language/intlPolyfills';

import { registerRootComponent } from 'expo';

import { followArrowKeys } from '@util/accessibility/arrowKeys';
import { keepOfflineCopy } from '@util/device/offlineCopy';

import Root from './app/Root';

followArrowKeys();
keepOfflineCopy();
registerRootComponent(Root);
