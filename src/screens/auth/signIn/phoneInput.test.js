import { formatPhoneInput, parsePhone } from './phoneInput';

it.each([
  '9800000012',
  '09800000012',
  '919800000012',
  '0091 98000 00012',
  '+91 98000-00012',
  '+91 (0) 98000 00012',
  '\u202a+91 98000 00012\u202c',
  '९८००० ०००१२',
])('parses %j as the same number', text => {
  expect(parsePhone(text)).toBe('+919800000012');
});

it.each(['6350000012', '9160000012'])('keeps all ten digits of %s', digits => {
  expect(parsePhone(digits)).toBe(`+91${digits}`);
});

it.each([
  '',
  '980000001',
  '98000000123',
  '+9198000000123',
  '+9198000000',
  '2025550012',
  '+1 9800000012',
])('refuses %j', text => {
  expect(parsePhone(text)).toBeNull();
});

it('formats a complete number without its prefix', () => {
  expect(formatPhoneInput('+91 98000-00012')).toBe('98000 00012');
});

it('leaves an incomplete number as typed', () => {
  expect(formatPhoneInput('+91 980')).toBe('+91 980');
});
