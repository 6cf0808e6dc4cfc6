import '@util/language/intlPolyfills';

import { registerRootComponent } from 'expo';

import { followArrowKeys } from '@util/arrowKeys';
import { keepOfflineCopy } from '@util/offlineCopy';

import Root from './app/Root';

followArrowKeys();
keepOfflineCopy();
registerRootComponent(Root);
