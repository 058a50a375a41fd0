import { account } from './account';
import { common } from './common';
import { crash } from './crash';
import { diet } from './diet';
import { failure } from './failure';
import { ingredient } from './ingredient';
import { paywall } from './paywall';
import { premium } from './premium';
import { privacy } from './privacy';
import { processing } from './processing';
import { result } from './result';
import { scan } from './scan';
import { settings } from './settings';
import { terms } from './terms';

export const en = {
  account,
  common,
  crash,
  diet,
  failure,
  ingredient,
  paywall,
  premium,
  privacy,
  processing,
  result,
  scan,
  settings,
  terms,
};
