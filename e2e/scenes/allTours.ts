import { accountTours } from './accountTours';
import { failureTours } from './failureTours';
import { financeTours } from './financeTours';
import { longContentTour } from './longContentTour';
import { socialTours } from './socialTours';
import { stateTours } from './stateTours';

export const allTours = [
  ...socialTours,
  ...financeTours,
  longContentTour,
  ...accountTours,
  ...stateTours,
  ...failureTours,
];
