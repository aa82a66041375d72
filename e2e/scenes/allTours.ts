import { accountTours } from './accountTours';
import { failureTours } from './failureTours';
import { financeTours } from './financeTours';
import { formTours } from './formTours';
import { longContentTour } from './longContentTour';
import { permissionTour } from './permissionTour';
import { socialTours } from './socialTours';
import { stateTours } from './stateTours';

export const allTours = [
  ...socialTours,
  ...financeTours,
  longContentTour,
  ...accountTours,
  ...stateTours,
  ...formTours,
  ...failureTours,
  permissionTour,
];
