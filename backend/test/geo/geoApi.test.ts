// Importing the bundled data takes seconds, so these suites share one server and one database.
import { setUpTestServer } from '../support/testServer.ts';
import { describeAddressLookup } from './addressLookup.suite.ts';
import { describeCitySearch } from './citySearch.suite.ts';
import { describePlaceSearch } from './placeSearch.suite.ts';
import { describeRegionImport } from './regionImport.suite.ts';
import { describeRequestValidation } from './requestValidation.suite.ts';

const server = setUpTestServer({ hasMapData: true });

describeRequestValidation(server);
describeCitySearch(server);
describePlaceSearch(server);
describeAddressLookup(server);
describeRegionImport(server);
