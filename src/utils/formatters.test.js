import {
  formatDistance,
  formatEntryFee,
  formatPhone,
  formatTrustScore,
  joinDetails,
} from './formatters';

describe('formatEntryFee', () => {
  it.each([
    [0, 'Free'],
    [500, '₹500'],
    [1500, '₹1,500'],
    [50000, '₹50,000'],
    [1234567, '₹12,34,567'],
  ])('formats %d as %s', (entryFeeInr, expected) => {
    expect(formatEntryFee(entryFeeInr)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '0.1\u00a0km'],
    [3.24, '3.2\u00a0km'],
    [5, '5\u00a0km'],
    [9.96, '10\u00a0km'],
    [24.6, '25\u00a0km'],
    [null, null],
  ])('formats %s as %s', (distanceKm, expected) => {
    expect(formatDistance(distanceKm)).toBe(expected);
  });
});

describe('formatTrustScore', () => {
  it('rounds the score', () => {
    expect(formatTrustScore({ isNew: false, trustScore: 81.6 })).toBe('82');
  });

  it('hides the score of a new club', () => {
    expect(formatTrustScore({ isNew: true, trustScore: 50 })).toBe('New');
  });
});

describe('formatPhone', () => {
  it.each(['+919160000012', '9160000012'])('groups the digits of %s', phone => {
    expect(formatPhone(phone)).toBe('+91 91600 00012');
  });
});

describe('joinDetails', () => {
  it('skips missing details', () => {
    expect(joinDetails('Batter', null, false, 'Kothrud')).toBe('Batter · Kothrud');
  });
});
