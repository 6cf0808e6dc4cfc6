import type { Api } from '../http/api';
import type { Services } from '../services';

export function cardRoutes(_api: Api, _services: Services): void {}
