import { checkAppBundle } from '~/dev/release/appBundles';
import { checkFunctionsBundle } from '~/dev/release/functionsBundle';
import { runCommand } from '~/dev/stack/runCommand';

runCommand(async () => {
  checkFunctionsBundle();
  await checkAppBundle('ios');
  await checkAppBundle('android');
  return 0;
});
