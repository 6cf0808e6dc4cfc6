import '@util/language/intlPolyfills';

import { registerRootComponent } from 'expo';

import { keepOfflineCopy } from '@util/offlineCopy';

import Root from './app/Root';

keepOfflineCopy();
registerRootComponent(Root);
