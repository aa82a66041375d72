import { buildPendingValuation, buildValuation } from '../../../test/valuationBuilders';
import { apiLimits } from '../../services/generated/apiLimits';
import { countCharacters } from '../../utils/textLength';
import { buildPlanScenario, getValuationTitle } from './valuationText';

it('titles an unnamed valuation by its category', () => {
  expect(getValuationTitle(buildPendingValuation({ title: '' }))).toBe('Vehicle valuation');
});

it('cuts the scenario of the longest description to the limit of a plan', () => {
  const description = '🚗'.repeat(apiLimits.ValuationDescription.maxLength);

  const scenario = buildPlanScenario(buildValuation({ description }));

  expect(countCharacters(scenario)).toBe(apiLimits.CreatePlanRequest.scenario.maxLength);
});
