import {
  assetPageSchema,
  countryNamesSchema,
  countryQuerySchema,
  placePageSchema,
  placeQuerySchema,
  searchQuerySchema,
  suggestionListSchema,
  suggestionQuerySchema,
  townListSchema,
  townQuerySchema,
} from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { Places } from '../places/service';
import type { SearchService } from './service';

export function searchRoutes(api: Api, search: SearchService, places: Places): void {
  api.get(
    '/search',
    {
      schema: {
        summary: 'A page of the assets that match every word and chip, newest first',
        querystring: searchQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, query }) => search.search(caller, query),
  );

  api.get(
    '/search/suggestions',
    {
      schema: {
        summary: 'Searches that finish what was typed, or to start from; each finds something',
        querystring: suggestionQuerySchema,
        response: { 200: suggestionListSchema },
      },
    },
    async ({ caller, query }) => ({ suggestions: await search.suggest(caller, query) }),
  );

  api.get(
    '/places',
    {
      schema: {
        summary: "The library's countries or towns, most photographed first",
        querystring: placeQuerySchema,
        response: { 200: placePageSchema },
      },
    },
    ({ caller, query }) => search.places(caller, query),
  );

  api.get(
    '/towns',
    {
      schema: {
        summary: 'Towns of the bundled list, by the start of a name',
        querystring: townQuerySchema,
        response: { 200: townListSchema },
      },
    },
    async ({ query }) => ({ towns: await places.findTowns(query.q) }),
  );

  api.get(
    '/countries',
    {
      schema: {
        summary: "Each country's name in a language, by its English one",
        querystring: countryQuerySchema,
        response: { 200: countryNamesSchema },
      },
    },
    async ({ query }) => ({ names: await places.countryNames(query.lang) }),
  );
}
