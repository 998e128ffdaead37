import fc from 'fast-check';

import {
  addCompetitor,
  deleteCompetitor,
  DuplicateCompetitorError,
  listCompetitors,
} from '~/lib/competitors/competitorStore';
import { addKeywords, deleteKeyword, listKeywords } from '~/lib/keywords/keywordStore';
import { setLanguage } from '~/lib/preferences/preferencesStore';
import { setReportLogo } from '~/lib/report/reportSettingsStore';
import {
  createSite,
  deleteSite,
  DuplicateSiteError,
  listSites,
  reorderSites,
  updateSite,
} from '~/lib/sites/siteStore';

// Few values, so that devices collide often.
const DOMAINS = ['a.example', 'b.example', 'c.example'];
const SHARED_KEYWORDS = ['mug', 'Mug', 'isi', 'ısı', 'ISI', 'İsi'];
const LOGOS = ['data:image/png;base64,AAAA', 'data:image/png;base64,BBBB', null];

/** `choice` selects one of `options`; with no options the step does nothing. */
async function runWithChoice(options, choice: number, execute) {
  if (options.length > 0) await execute(options[choice % options.length]);
}

const createSiteStep = (edit) => async (context) =>
  runWithChoice(await listSites(context.runtime.database), context.target, (site) =>
    edit({ ...context, site })
  );

/** Each step's weight, and what it does on one device. */
const STEPS = {
  addSite: [
    4,
    ({ runtime, value }) => createSite(runtime, { domain: DOMAINS[value % 3], displayName: null }),
  ],
  renameSite: [
    5,
    createSiteStep(({ runtime, site, value }) =>
      updateSite(runtime, site.id, { displayName: value === 0 ? null : `Name ${value}` })
    ),
  ],
  changeDomain: [
    1,
    createSiteStep(({ runtime, site, value }) =>
      updateSite(runtime, site.id, { domain: DOMAINS[value % 3] })
    ),
  ],
  moveSiteFirst: [1, createSiteStep(({ runtime, site }) => reorderSites(runtime, [site.id]))],
  deleteSite: [
    1,
    createSiteStep(({ runtime, site, history }) => {
      history.deletedSiteIds.add(site.id);
      return deleteSite(runtime, site.id);
    }),
  ],
  addSharedKeyword: [
    2,
    createSiteStep(({ runtime, site, value }) =>
      addKeywords(runtime, site.id, [SHARED_KEYWORDS[value]])
    ),
  ],
  addUniqueKeyword: [
    4,
    createSiteStep(({ runtime, site, history }) => {
      const text = `unique ${history.siteIdsByKeyword.size}`;
      history.siteIdsByKeyword.set(text, new Set([site.id]));
      return addKeywords(runtime, site.id, [text]);
    }),
  ],
  deleteKeyword: [
    2,
    createSiteStep(async ({ runtime, site, value, history }) =>
      runWithChoice(await listKeywords(runtime.database, site.id), value, (keyword) => {
        history.deletedKeywords.add(keyword.text);
        return deleteKeyword(runtime, keyword.id);
      })
    ),
  ],
  addCompetitor: [
    1,
    createSiteStep(({ runtime, site, value }) =>
      addCompetitor(runtime, site.id, DOMAINS[value % 3])
    ),
  ],
  deleteCompetitor: [
    1,
    createSiteStep(async ({ runtime, site, value }) =>
      runWithChoice(await listCompetitors(runtime.database, site.id), value, ({ id }) =>
        deleteCompetitor(runtime, id)
      )
    ),
  ],
  setLanguage: [1, ({ runtime, value }) => setLanguage(runtime, value % 2 ? 'tr' : 'en')],
  setLogo: [1, ({ runtime, value }) => setReportLogo(runtime, LOGOS[value % 3])],
  receiveSnapshot: [8, ({ device }) => device.receiveSnapshot()],
  receiveAllSnapshots: [
    4,
    async ({ device }) => {
      while (device.hasSnapshots()) await device.receiveSnapshot();
    },
  ],
  startUpload: [
    12,
    async ({ device, target, history }) =>
      runWithChoice(await device.listPendingIds(), target, (id) =>
        device.startUpload(id, history.hasProClaim)
      ),
  ],
  advanceUpload: [
    16,
    ({ device, target }) => runWithChoice(device.listUploadIds(), target, device.advanceUpload),
  ],
  loseResponse: [
    2,
    ({ device, target }) => runWithChoice(device.listUploadIds(), target, device.loseResponse),
  ],
  deliverStalledCommit: [1, ({ device }) => device.deliverStalledCommit()],
  restart: [1, ({ device }) => device.restart()],
  toggleProClaim: [1, ({ history }) => (history.hasProClaim = !history.hasProClaim)],
};

export const DEVICE_COUNT = 3;

export const stepsArbitrary = fc.array(
  fc.noBias(
    fc.record({
      name: fc.oneof(
        ...Object.entries(STEPS).map(([name, [weight]]) => ({
          weight,
          arbitrary: fc.constant(name),
        }))
      ),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      target: fc.nat(5),
      value: fc.nat(5),
    })
  ),
  { maxLength: 250, size: 'max' }
);

export async function runStep({ name, target, value }, device, history) {
  const [, execute] = STEPS[name];
  try {
    await execute({ device, runtime: device.runtime, history, target, value });
  } catch (error) {
    const isRefusal =
      error instanceof DuplicateSiteError || error instanceof DuplicateCompetitorError;
    if (!isRefusal) throw error;
  }
}
