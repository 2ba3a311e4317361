/** The demo data's accounts. Their sign-in codes are random, like everyone's. */
export const TEST_LOGINS = {
  player: {phone: '+919000000001', name: 'Arjun Mehta'},
  owner: {phone: '+919000000002', name: 'Kavya Reddy'},
} as const;
