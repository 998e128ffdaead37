import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { languageSchema } from '~/contracts/language';
import { launchChromium } from '~/dev/browser/preview';
import { captureScenario } from '~/dev/screenshots/captureScenario';
import { writeContactSheet } from '~/dev/screenshots/contactSheet';
import type { Scenario } from '~/dev/screenshots/scenario';
import {
  ALL_VARIANTS,
  CONTACT_SHEET_VARIANT_NAMES,
  CONTACT_SHEET_VARIANTS,
  getVariantName,
  QUICK_VARIANTS,
  type Variant,
} from '~/dev/screenshots/variants';
import { SetupError } from '~/dev/stack/devService';
import { ROOT_DIRECTORY } from '~/dev/stack/paths';
import { closeOnExit, ensureServices, runCommand } from '~/dev/stack/runCommand';
import { BACKEND_SERVICES, METRO_SERVICE } from '~/dev/stack/services';

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/screenshots/scenarios');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** `pattern` is `FILE` or `FILE/NAME`, where both parts are regular expressions. */
async function loadScenarios(pattern: string): Promise<Scenario[]> {
  const [filePattern = '', namePattern = ''] = pattern.split('/');
  const features = fs.readdirSync(SCENARIO_DIRECTORY).map((file) => path.parse(file).name);
  const matches: Scenario[] = [];
  for (const feature of features.filter((name) => name.match(filePattern))) {
    const { scenarios = [] }: { scenarios?: Scenario[] } = await import(
      path.join(SCENARIO_DIRECTORY, feature)
    );
    for (const scenario of scenarios.filter(({ name }) => name.match(namePattern))) {
      matches.push({ ...scenario, name: `${feature}/${scenario.name}` });
    }
  }
  if (matches.length === 0) throw new SetupError(`No scenario matches "${pattern}".`);
  return matches;
}

async function writeScenario(browser: Browser, scenario: Scenario, variants: Variant[]) {
  const directory = path.join(OUTPUT_DIRECTORY, scenario.name);
  const { screenshots, problems } = await captureScenario(browser, scenario, variants, directory);

  const sheets = {
    [`${directory}.png`]: CONTACT_SHEET_VARIANT_NAMES.flatMap((name) =>
      screenshots.filter(({ variant }) => getVariantName(variant) === name)
    ),
    [`${directory}.full.png`]: screenshots.filter(({ variant }) => variant.mode === 'full'),
  };
  for (const [sheetPath, members] of Object.entries(sheets)) {
    fs.rmSync(sheetPath, { force: true });
    if (members.length === 0) continue;
    await writeContactSheet(browser, members, sheetPath);
    console.log(path.relative(ROOT_DIRECTORY, sheetPath));
  }
  for (const [problem, names] of problems) {
    console.log(`  ${problem} [${names.size > 3 ? `${names.size} variants` : [...names]}]`);
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { quick: { type: 'boolean' }, all: { type: 'boolean' }, language: { type: 'string' } },
    allowPositionals: true,
  });
  const patterns = positionals.length > 0 ? positionals : [''];
  const isComplete = values.all ?? positionals.length === 0;
  const defaultVariants = isComplete ? ALL_VARIANTS : CONTACT_SHEET_VARIANTS;
  const language = languageSchema.optional().parse(values.language);
  const variants = (values.quick ? QUICK_VARIANTS : defaultVariants).filter(
    (variant) => !language || variant.language === language
  );
  const scenarios = (await Promise.all(patterns.map(loadScenarios))).flat();
  await ensureServices([...BACKEND_SERVICES, METRO_SERVICE]);
  const browser = await launchChromium();
  closeOnExit(browser);

  let failureCount = 0;
  for (const scenario of scenarios) {
    try {
      await writeScenario(browser, scenario, variants);
    } catch (error) {
      if (error instanceof SetupError) throw error;
      console.error(`${scenario.name} failed:`, error);
      failureCount++;
    }
  }
  console.log(`${scenarios.length - failureCount} captured, ${failureCount} failed`);
  return failureCount > 0 ? 1 : 0;
});
