import fs from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Browser, Page } from 'playwright-core';

import type { Language } from '~/contracts/language';
import { exportDevice } from '~/dev/browser/exportDevice';
import { createDevice, openApp } from '~/dev/browser/preview';
import { createNodeRuntime } from '~/dev/services/nodeRuntime';
import { seedDevice } from '~/dev/services/seedDevice';
import { createI18n } from '~/lib/i18n/createI18n';

import { injectFunctionFaults, trackActivity } from './pageActivity';
import type { Scenario } from './scenario';
import { getVariantName, PHONES, type Variant } from './variants';

const LARGE_TEXT_SCALE = 1.3;
const MAX_FULL_HEIGHT = 2600;
const MIN_HIDDEN_HEIGHT = 40;
const LOAD_QUIET_MS = 500;
const RESIZE_QUIET_MS = 200;

/** Messages of the browser preview that say nothing about the phone app. */
const IGNORED_CONSOLE_PATTERN = /^Failed to load resource/;

export interface Screenshot {
  variant: Variant;
  image: Buffer;
}

interface Capture {
  screenshots: Screenshot[];
  /** Each problem with the names of the variants that have it. */
  problems: Map<string, Set<string>>;
}

async function seedScenario(scenario: Scenario) {
  const runtime = await createNodeRuntime({ tier: scenario.tier });
  try {
    return { ...(await seedDevice(runtime, scenario)), device: await exportDevice(runtime) };
  } finally {
    await runtime.close();
  }
}

export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  variants: Variant[],
  outputDirectory: string
): Promise<Capture> {
  const { seeded, url, device } = await seedScenario(scenario);
  const capture: Capture = { screenshots: [], problems: new Map() };
  const addProblem = (problem: string, variantName: string) =>
    capture.problems.set(problem, new Set(capture.problems.get(problem)).add(variantName));

  async function captureLanguage(page: Page, language: Language) {
    page.on('pageerror', (error) => addProblem(`uncaught ${error.message}`, language));
    page.on('console', (message) => {
      if (message.type() !== 'error' || IGNORED_CONSOLE_PATTERN.test(message.text())) return;
      addProblem(`console error ${JSON.stringify(message.text().slice(0, 300))}`, language);
    });
    await page.addInitScript({ path: path.join(__dirname, 'contrastScript.js') });
    await page.addInitScript({ path: path.join(__dirname, 'pageScripts.js') });
    await injectFunctionFaults(page, scenario);
    const waitUntilIdle = trackActivity(page, scenario);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[390].insets });

    await openApp(page, url);
    await waitUntilIdle(LOAD_QUIET_MS);
    if (scenario.steps) {
      await scenario.steps({ page, t: createI18n(language).t, language, seeded });
      await page.mouse.move(0, 0);
      await waitUntilIdle(LOAD_QUIET_MS);
    }

    for (const variant of variants.filter((candidate) => candidate.language === language)) {
      const { width, colorScheme, mode } = variant;
      const { height, insets } = PHONES[width];
      await page.emulateMedia({ colorScheme });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      // A simultaneous resize can leave the old colour scheme, or a sheet at the old top inset.
      await waitUntilIdle(RESIZE_QUIET_MS);
      if (!isDeepStrictEqual(page.viewportSize(), { width, height })) {
        await page.setViewportSize({ width, height });
        await waitUntilIdle(RESIZE_QUIET_MS);
      }

      if (mode === 'full') {
        const hiddenHeight = await page.evaluate<number>('pageScripts.getHiddenHeight()');
        if (hiddenHeight < MIN_HIDDEN_HEIGHT) continue;
        const fullHeight = Math.min(height + hiddenHeight, MAX_FULL_HEIGHT);
        await page.setViewportSize({ width, height: fullHeight });
      }
      if (mode === 'large-text') await page.evaluate(`pageScripts.scaleText(${LARGE_TEXT_SCALE})`);
      if (mode) await waitUntilIdle(LOAD_QUIET_MS);

      const name = getVariantName(variant);
      const image = await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
      capture.screenshots.push({ variant, image });
      const problems = await page.evaluate<string[]>('pageScripts.listProblems()');
      for (const problem of problems) addProblem(problem, name);
      if (mode === 'large-text') await page.evaluate('pageScripts.resetTextScale()');
    }
  }

  await fs.rm(outputDirectory, { recursive: true, force: true });
  for (const language of new Set(variants.map((variant) => variant.language))) {
    const page = await createDevice(browser, {
      ...device,
      language,
      launchOptions: { ...device.launchOptions, pendingRead: scenario.pendingRead },
      contextOptions: { deviceScaleFactor: 2 },
    });
    try {
      await captureLanguage(page, language);
    } catch (error) {
      const failurePath = path.join(outputDirectory, 'failure.png');
      await page.screenshot({ path: failurePath });
      const details = [String(error), ...capture.problems.keys(), `See ${failurePath}`];
      throw new Error(details.join('\n'));
    } finally {
      await page.context().close();
    }
  }
  return capture;
}
