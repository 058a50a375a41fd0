import { common } from './common';
import { failure } from './failure';
import { ingredient } from './ingredient';
import { paywall } from './paywall';
import { premium } from './premium';
import { processing } from './processing';
import { result } from './result';
import { scan } from './scan';
import { terms } from './terms';

export const en = {
  common,
  failure,
  ingredient,
  paywall,
  premium,
  processing,
  result,
  scan,
  terms,
};
