import { account } from './account';
import { common } from './common';
import { crash } from './crash';
import { failure } from './failure';
import { ingredient } from './ingredient';
import { paywall } from './paywall';
import { premium } from './premium';
import { processing } from './processing';
import { result } from './result';
import { scan } from './scan';
import { terms } from './terms';

export const en = {
  account,
  common,
  crash,
  failure,
  ingredient,
  paywall,
  premium,
  processing,
  result,
  scan,
  terms,
};
