/** Sync accounts in the Auth emulator. Two, so that an account switch can be tried. */
export const TEST_LOGINS = [
  { email: 'owner@sitepano.example', password: 'sitepano-dev' },
  { email: 'agency@sitepano.example', password: 'sitepano-dev' },
] as const;
