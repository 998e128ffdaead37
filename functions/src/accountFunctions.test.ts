import { deleteAccount } from './account/deleteAccount';
import { createProductionAccountDependencies } from './accountFunctions';
import { grantPro } from './billing/grantPro';

it('refuses every purchase in production', async () => {
  const { purchaseVerifier } = createProductionAccountDependencies();

  await expect(
    grantPro(purchaseVerifier, 'user', 'fake-purchase:9999999999999')
  ).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it('refuses to delete an account without a recent sign-in', async () => {
  const signedInAtMs = Date.now() - 6 * 60 * 1000;

  await expect(deleteAccount('user', signedInAtMs)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
