import * as account from './account';
import * as common from './common';
import * as errors from './errors';
import * as listing from './listing';
import * as search from './search';
import * as signIn from './signIn';

export const en = {
  ...account,
  ...common,
  ...errors,
  ...listing,
  ...search,
  ...signIn,
};
