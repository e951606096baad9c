import { findUrls, splitAtLinks } from '../../src/utils/links.ts';

it.each([
  ['Scans: https://lab.example/roll?id=4&size=l', ['https://lab.example/roll?id=4&size=l']],
  ['They are at https://lab.example/roll.', ['https://lab.example/roll']],
  ['My lab (http://lab.example/), I think', ['http://lab.example/']],
  ['Https://lab.example/Roll', ['https://lab.example/Roll']],
  ['www.lab.example or\nwww.scans.example!', ['https://www.lab.example', 'https://www.scans.example']],
  ['awww.that light', []],
  ['f/2.8 at 1/250. https://', []],
  ['sidelight://w/1 tel:112 javascript:alert(1)', []],
])('finds the web addresses in %j', (text, expectedUrls) => {
  expect(findUrls(text)).toEqual(expectedUrls);
});

it('keeps the text around a link', () => {
  expect(splitAtLinks('See www.lab.example, then print')).toEqual([
    { text: 'See ', url: null },
    { text: 'www.lab.example', url: 'https://www.lab.example' },
    { text: ', then print', url: null },
  ]);
});
