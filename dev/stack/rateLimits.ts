/** Every limit in server/src/rate_limits.rs. Tests and the seed exceed the defaults. */
const RATE_LIMIT_VARIABLES = [
  'RATE_LIMIT_SIGN_IN_CODES_PER_HOUR',
  'RATE_LIMIT_SIGN_IN_CODES_PER_DAY',
  'RATE_LIMIT_SIGN_IN_CODES_PER_IP_PER_HOUR',
  'RATE_LIMIT_SIGN_IN_ATTEMPTS_PER_IP_PER_HOUR',
  'RATE_LIMIT_UPLOADS_PER_DAY',
  'RATE_LIMIT_GEOCODING_PER_HOUR',
  'RATE_LIMIT_LISTINGS_PER_DAY',
];

export const RAISED_RATE_LIMITS = Object.fromEntries(
  RATE_LIMIT_VARIABLES.map((name) => [name, '1000000']),
);
