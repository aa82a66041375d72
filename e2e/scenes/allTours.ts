import { accountTours } from './accountTours';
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
];
