import { createTextRules, createWholeNumberRules, parseWholeNumber } from './validation';

describe('parseWholeNumber', () => {
  it.each([
    ['0', 0],
    [' 20 ', 20],
    ['1,500', 1500],
    ['₹1500', 1500],
    ['Rs. 500/-', 500],
    ['\u202a500\u202c', 500],
    ['१५००', 1500],
    ['₹ 1,00,000', 100_000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseWholeNumber(text)).toBe(expected);
  });

  it.each(['', '500.50', '500,50', '1e3', '-1'])('refuses %j', text => {
    expect(parseWholeNumber(text)).toBeNaN();
  });
});

describe('createTextRules', () => {
  const { validate } = createTextRules({ minLength: 2, maxLength: 6 }, 'Invalid');

  it.each(['प्रिया', '  Ravi K  ', '🏏🏏🏏🏏🏏🏏'])('accepts %j', text => {
    expect(validate(text)).toBe(true);
  });

  it.each(['    ', '🏏', 'K. Ravi'])('refuses %j', text => {
    expect(validate(text)).toBe('Invalid');
  });
});

describe('createWholeNumberRules', () => {
  const { validate } = createWholeNumberRules({ minimum: 5, maximum: 50 }, 'Invalid');

  it.each(['5', '50'])('accepts %j', text => {
    expect(validate(text)).toBe(true);
  });

  it.each(['', '4', '51', '7.5'])('refuses %j', text => {
    expect(validate(text)).toBe('Invalid');
  });
});
