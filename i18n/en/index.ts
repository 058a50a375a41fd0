import { common } from './common';
import { paywall } from './paywall';
import { premium } from './premium';
import { terms } from './terms';

export const en = {
  common,
  paywall,
  premium,
  terms,
};
