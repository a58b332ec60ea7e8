import { listed } from '../text'
import type { Numbering } from './labels'

/** How an issuer lays its cards out. What is left out is read by the general rules. */
export interface Layout {
  isMonthFirst?: boolean
  /** What the numbers beside the fields mean. */
  numbering?: Numbering
  /** For a name on two lines without labels. */
  isGivenNameFirst?: boolean
  omitsGender?: boolean
  /** The licence number, as `A` for each letter and `9` for each digit. It settles look-alikes such as I and 1. */
  numberShape?: string
}

export interface Issuer extends Layout {
  /** ISO 3166: a country, or a subdivision. */
  id: string
  /** What its cards call it. */
  names: string[]
}

interface Country extends Layout {
  names: string
  /** By subdivision code: its names, and how its layout differs from the country's. */
  parts?: Record<string, string | (Layout & { names: string })>
}

const AUSTRALIA: Country = {
  names: 'AUSTRALIA',
  numbering: 'none',
  omitsGender: true,
  parts: {
    ACT: 'AUSTRALIAN CAPITAL TERRITORY',
    NSW: 'NEW SOUTH WALES',
    NT: { names: 'NORTHERN TERRITORY', numbering: 'northernTerritory' },
    QLD: { names: 'QUEENSLAND', omitsGender: false },
    SA: { names: 'SOUTH AUSTRALIA', isGivenNameFirst: true },
    TAS: { names: 'TASMANIA', numberShape: 'A99999' },
    VIC: { names: 'VICTORIA, VICROADS', isGivenNameFirst: true },
    WA: 'WESTERN AUSTRALIA',
  },
}

const CANADA: Country = {
  names: 'CANADA, CAN',
  numbering: 'northAmerican',
  parts: {
    AB: 'ALBERTA',
    BC: 'BRITISH COLUMBIA',
    MB: 'MANITOBA',
    NB: 'NEW BRUNSWICK, NOUVEAU BRUNSWICK',
    NL: 'NEWFOUNDLAND, LABRADOR',
    NS: 'NOVA SCOTIA',
    NT: 'NORTHWEST TERRITORIES',
    NU: 'NUNAVUT',
    ON: { names: 'ONTARIO', numberShape: 'A99999999999999' },
    PE: 'PRINCE EDWARD ISLAND',
    QC: { names: 'QUEBEC', numberShape: 'A999999999999' },
    SK: 'SASKATCHEWAN',
    YT: 'YUKON',
  },
}

/** `XX NAME, XX NAME` as an object. */
const byCode = (list: string): Record<string, string> =>
  Object.fromEntries(listed(list).map((entry) => [entry.slice(0, 2), entry.slice(3)]))

const UNITED_STATES: Country = {
  names: 'USA, UNITED STATES',
  isMonthFirst: true,
  numbering: 'northAmerican',
  parts: {
    ...byCode(`AK ALASKA, AZ ARIZONA, AR ARKANSAS, CO COLORADO, CT CONNECTICUT, DE DELAWARE, DC DISTRICT OF COLUMBIA,
      GU GUAM, HI HAWAII, ID IDAHO, IN INDIANA, IA IOWA, KS KANSAS, KY KENTUCKY, LA LOUISIANA, ME MAINE, MD MARYLAND,
      MA MASSACHUSETTS, MS MISSISSIPPI, MO MISSOURI, MT MONTANA, NE NEBRASKA, NV NEVADA, NH NEW HAMPSHIRE,
      NM NEW MEXICO,  NC NORTH CAROLINA, ND NORTH DAKOTA, OH OHIO, OK OKLAHOMA, OR OREGON,
      PA PENNSYLVANIA, RI RHODE ISLAND, SC SOUTH CAROLINA, SD SOUTH DAKOTA, TN TENNESSEE, TX TEXAS, UT UTAH,
      VT VERMONT, VA VIRGINIA, WA WASHINGTON, WV WEST VIRGINIA, WY WYOMING`),
    AL: { names: 'ALABAMA', isGivenNameFirst: true },
    CA: { names: 'CALIFORNIA', numberShape: 'A9999999' },
    FL: { names: 'FLORIDA', numberShape: 'A999999999999' },
    GA: { names: 'GEORGIA', isGivenNameFirst: true },
    IL: { names: 'ILLINOIS', numberShape: 'A99999999999' },
    MI: { names: 'MICHIGAN', numberShape: 'A999999999999' },
    MN: { names: 'MINNESOTA', numberShape: 'A999999999999' },
    NJ: { names: 'NEW JERSEY', numberShape: 'A99999999999999' },
    NY: { names: 'NEW YORK', numberShape: '999999999' },
    WI: { names: 'WISCONSIN', numberShape: 'A9999999999999' },
  },
}

/** Countries that the general rules serve: the two-letter code, the passport's code, then names split by `/`. */
const OTHER_COUNTRIES = listed(`AR ARG ARGENTINA, AT AUT OSTERREICH/AUSTRIA, BE BEL BELGIQUE/BELGIE/BELGIUM,
  BG BGR BULGARIA, BR BRA BRASIL, CH CHE SCHWEIZ/SUISSE/SWITZERLAND/SWISS CONFEDERATION, CL CHL CHILE,
  CN CHN PEOPLES REPUBLIC OF CHINA, CO COL COLOMBIA, CY CYP CYPRUS, CZ CZE CESKA REPUBLIKA/CZECH,
  DE D DEUTSCHLAND/GERMANY, DK DNK DANMARK, EE EST EESTI/ESTONIA, FI FIN SUOMI/FINLAND, FR FRA REPUBLIQUE FRANCAISE,
  GR GRC HELLENIC/HELLAS, HK HKG HONG KONG, HR HRV HRVATSKA/CROATIA, HU HUN MAGYARORSZAG/HUNGARY, ID IDN INDONESIA,
  IE IRL IRELAND/EIRE, IN IND INDIA, IS ISL ICELAND, IT ITA REPUBBLICA ITALIANA, JP JPN JAPAN, KR KOR KOREA,
  LT LTU LIETUVOS/LITHUANIA, LU LUX LUXEMBOURG, LV LVA LATVIJA, MT MLT MALTA, MX MEX ESTADOS UNIDOS MEXICANOS,
  MY MYS MALAYSIA, NL NLD NEDERLAND, NO NOR NORGE/NORWAY, NP NPL NEPAL, PH PHL PHILIPPINES, PL POL POLSKA/POLAND,
  PT PRT PORTUGUESA/PORTUGAL, RO ROU ROMANIA, RS SRB SERBIA, SE SWE SVERIGE/SWEDEN, SG SGP SINGAPORE,
  SI SVN SLOVENIJA, SK SVK SLOVENSKA/SLOVAK, TH THA THAILAND, TR TUR TURKIYE/TURKEY, TW TWN TAIWAN, UA UKR UKRAINE,
  VN VNM VIET NAM, ZA ZAF SOUTH AFRICA`).map((entry) => {
  const [id = '', passportCode = '', ...names] = entry.split(' ')
  return { id, passportCode, names: names.join(' ').replaceAll('/', ',') }
})

const COUNTRIES: (Country & { id: string; passportCode: string })[] = [
  { id: 'AU', passportCode: 'AUS', ...AUSTRALIA },
  { id: 'CA', passportCode: 'CAN', ...CANADA },
  { id: 'US', passportCode: 'USA', ...UNITED_STATES },
  { id: 'GB', passportCode: 'GBR', names: 'UNITED KINGDOM, DVLA, DVA, UK, NORTHERN IRELAND' },
  { id: 'NZ', passportCode: 'NZL', names: 'NEW ZEALAND, AOTEAROA', numberShape: 'AA999999', omitsGender: true },
  { id: 'ES', passportCode: 'ESP', names: 'ESPANA', numberShape: '99999999A' },
  ...OTHER_COUNTRIES,
]

export const ISSUERS: readonly Issuer[] = COUNTRIES.flatMap(({ parts = {}, passportCode: _, ...country }) => {
  const subdivisions = Object.entries(parts).map(([code, part]) => ({
    ...country,
    ...(typeof part === 'string' ? { names: part } : part),
    id: `${country.id}-${code}`,
  }))
  return [country, ...subdivisions].map((issuer) => ({ ...issuer, names: listed(issuer.names) }))
})

export const countryOf = (issuerId: string): string => issuerId.slice(0, 2)

/** The issuer that an address's state code stands for in one of `countries`. */
export function subdivisionIssuer(countries: readonly string[], code: string): string | null {
  return ISSUERS.find(({ id }) => countries.some((country) => id === `${country}-${code}`))?.id ?? null
}

/** A country that is not listed here keeps its passport's three letters. */
export function countryIssuer(passportCode: string): string | null {
  return COUNTRIES.find((country) => country.passportCode === passportCode)?.id ?? (passportCode || null)
}
