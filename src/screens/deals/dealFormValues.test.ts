import { buildDeal } from '../../../test/dealBuilders';
import { buildDealRequest, dealFormSchema, getDefaultValues } from './dealFormValues';

function submitValues(overrides: object) {
  const values = { ...getDefaultValues(buildDeal()), ...overrides };
  return buildDealRequest(dealFormSchema.validateSync(values));
}

describe('the target return', () => {
  it.each(['7.5', '7,5', ' 7.50 %'])('reads "%s" as 7.5', (text) => {
    expect(submitValues({ targetReturnPercent: text }).targetReturnPercent).toBe(7.5);
  });

  it.each(['0', '100.01', '-5', '1,000', '2x'])('refuses "%s"', (text) => {
    expect(() => submitValues({ targetReturnPercent: text })).toThrow('Enter a percentage');
  });
});

describe('the link', () => {
  it('gets the https scheme when it has none', () => {
    expect(submitValues({ link: ' example.com/a ' }).link).toBe('https://example.com/a');
  });

  it.each(['http://example.com', 'https://bank.example@example.com', 'maple court', 'tel:5550100'])(
    'refuses "%s"',
    (link) => {
      expect(() => submitValues({ link })).toThrow('Enter a secure web address');
    },
  );
});
