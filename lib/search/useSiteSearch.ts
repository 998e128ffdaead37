import { useMemo, useState } from 'react';

import { ENGINES } from '~/contracts/engine';
import { usePropertyLinks } from '~/lib/connections/useConnections';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';

import { createSearchView, type EngineOption } from './searchView';
import { listEngineSeries } from './seriesStore';

export type SiteSearch = NonNullable<ReturnType<typeof useSiteSearch>>;

/** A site's cached figures and the engine chosen among them. Undefined until they are read. */
export function useSiteSearch(siteId: string) {
  const seriesList = useDatabaseQuery(['engineSeries', siteId], (database) =>
    listEngineSeries(database, { siteId })
  );
  const links = usePropertyLinks(siteId);
  const [chosenOption, selectOption] = useState<EngineOption | null>(null);

  const combinedView = useMemo(() => createSearchView(seriesList ?? []), [seriesList]);
  if (!seriesList || !links) return undefined;

  const engines = ENGINES.filter((engine) =>
    [...seriesList, ...links].some((source) => source.engine === engine)
  );
  const countedEngines = combinedView?.engines ?? [];
  const hasTotal = countedEngines.length > 1;
  const options: EngineOption[] = hasTotal ? ['all', ...engines] : engines;
  const defaultOption = hasTotal ? 'all' : (countedEngines[0] ?? engines[0] ?? null);
  const option = chosenOption && options.includes(chosenOption) ? chosenOption : defaultOption;

  return {
    seriesList,
    links,
    /** What the site's card on the Dashboard shows. */
    combinedView,
    options,
    /** Null when the site has no link and no figures. */
    option,
    selectOption,
    view:
      option === 'all'
        ? combinedView
        : createSearchView(seriesList.filter(({ engine }) => engine === option)),
    viewLinks: links.filter(({ engine }) => option === 'all' || engine === option),
  };
}
