// Loaded ahead of the built server with `--import`, so that its web pushes go to the mock.
import { setGlobalDispatcher } from 'undici';

import { dispatcherTo } from './webPushMock';

setGlobalDispatcher(dispatcherTo(process.env.WEB_PUSH_MOCK_URL!));
