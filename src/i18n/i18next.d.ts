import 'i18next';

import type * as stringGroups from './strings';

type StringGroups = typeof stringGroups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof StringGroups]: StringGroups[Name]['en'] } };
  }
}
