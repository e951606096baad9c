const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

const INFORMAL_COUNTRY_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'The Netherlands Holland',
  TR: 'Turkey',
  US: 'USA United States of America',
};

const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'AU CA DJ DZ FR GB HK IE IN KE LK LU MA MC MY NG NZ PH PK SA SG SN TH TN US VN ZA'.split(' '),
);

export function getCountryName(countryCode: string): string {
  return ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

/** The country's code and its English, local and informal names, separated by spaces. */
export function getCountrySearchText(countryCode: string): string {
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const localName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
  return [countryCode, getCountryName(countryCode), localName, INFORMAL_COUNTRY_NAMES[countryCode]].join(' ');
}

export function formatStreetAddress(street: string, houseNumber: string, countryCode: string): string {
  return NUMBER_FIRST_COUNTRY_CODES.has(countryCode) ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}
