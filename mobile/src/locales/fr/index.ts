import * as account from './account';
import * as chat from './chat';
import * as common from './common';
import * as editor from './editor';
import * as errors from './errors';
import * as listing from './listing';
import * as moderation from './moderation';
import * as moderationCases from './moderationCases';
import * as roommates from './roommates';
import * as safety from './safety';
import * as savedSearches from './savedSearches';
import * as scams from './scams';
import * as search from './search';
import * as shortlist from './shortlist';
import * as signIn from './signIn';
import * as students from './students';
import * as uploads from './uploads';
import * as viewings from './viewings';

export const fr = {
  ...account,
  ...chat,
  ...common,
  ...editor,
  ...errors,
  ...listing,
  ...moderation,
  ...moderationCases,
  ...roommates,
  ...safety,
  ...savedSearches,
  ...scams,
  ...search,
  ...shortlist,
  ...signIn,
  ...students,
  ...uploads,
  ...viewings,
};
