import type { RootRoutes } from './types';

// Types `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends RootRoutes {}
  }
}
