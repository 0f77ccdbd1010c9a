import {
  isDirectional,
  isStreetType,
  proposeStructure,
  type AddressColumn,
} from '@aftermark/domain';
import { isLatitudeText, isLongitudeText, parseGeometry } from './parsePosition';

/** How GIS offices spell each word of a header. */
export const WORD_SPELLINGS: Record<string, string> = {
  ADDRESS: 'address addrs addr adrs adr adds add ad',
  BUILDING: 'building bldg bld',
  CODE: 'code cd abbr abbrev',
  COMMUNITY: 'community comm com',
  DIRECTION: 'directional direction direct dir',
  FRACTION: 'fraction frac half alpha',
  FULL: 'full complete comp whole combined',
  HOUSE: 'house hous hse hs h',
  ID: 'identifier id',
  IMPROVEMENT: 'improvements improvement improved improv impr imp',
  MODIFIER: 'modifier mod',
  MUNICIPALITY: 'municipality muni',
  NAME: 'name nam nme nm',
  NUMBER: 'number numbr numb nmbr num nbr no',
  POST: 'post pos',
  POSTAL: 'postal post pstl usps zip',
  PRE: 'prefix prefx pref pre pfx',
  // A ROAD_NUMBER is that of a route, and a STREET_NUMBER that of a house.
  ROAD: 'street strt str stn st road rd lst',
  STREET: 'street strt str st',
  SUFFIX: 'suffix sufix suffx sufx suff suf sfx',
  TYPE: 'type typ tp designation designator',
  UNIT: 'unit unt apartment apt suite',
  VALUE: 'value val',
};

/** Words that may precede a header and tell the property's address from its owner's. */
export const SITUS_WORDS = 'situs property prop physical phys location loc parcel';

/** Other words that may precede a header, as in SITE_ZIP and ADDR_CITY. */
export const QUALIFIER_WORDS = 'site sit e911 address addr adr add ad';

/**
 * The headers of each column, best first, as regular expressions over a header in lower case without
 * punctuation. An upper-case word stands for its spellings, and `_` only separates words.
 *
 * - `^` allows no situs word or qualifier before the header: PARCEL_NUMBER is not a NUMBER.
 * - `~` marks an ambiguous header, which counts only if its values fit the column.
 *
 * A header belongs to the first column here that takes it.
 */
export const COLUMN_ALIASES: Record<AddressColumn, string> = {
  geometry:
    '^geometry ^thegeom ^geom ^wkt ~shape ~point ~geolocation ~location ~coordinates ~latlong?',
  // A portal's X and Y are the geometry, and more complete than attributes, unless they are projected.
  latitude: '~^y latitude lat latdd ddlat latwgs84 pointy y ycoo?rd(inate)?',
  longitude: '~^x longitude long? lng long?dd ddlong? long?wgs84 pointx x xcoo?rd(inate)?',
  fullAddress: `primaryaddress FULL_STREET?_ADDRESS ADDRESS_FULL STREET?_ADDRESS_(line)? ^situs
    ~ADDRESS?_label ~location ~lsn`,
  preDirectional: `ROAD?_NAME?_PRE_DIRECTION_CODE? ROAD?_DIRECTION_PRE prd addrpd
    (ROAD|HOUSE)_DIRECTION_CODE? ~ROAD?_PRE_CODE? ~DIRECTION ~pd`,
  postDirectional: `ROAD?_NAME?_(POST|SUFFIX)_DIRECTION_CODE? ROAD?_DIRECTION_(POST|SUFFIX) pod addrsd
    ~ROAD?_quad(rant)? ~ROAD?_(SUFFIX|POST)2?`,
  streetType: `ROAD?_NAME?_(POST|SUFFIX)_TYPE STREET_TYPE_CODE? ROAD?_TYPE_SUFFIX sts
    ~ROAD_TYPE_CODE? ~ROAD?_NAME?_(SUFFIX|POST)_CODE? ~(s|f|fea)?TYPE ~addrst`,
  houseNumberPrefix: '(ADDRESS|HOUSE|STREET|a)?_NUMBER_PRE PRE_e?_ADDRESS?_NUMBER anp',
  houseNumber: `ADDRESS_NUMBER HOUSE_NUMBER addrhn STREET_NUMBER anumber saddno ADDRESS_NUMBER_FULL
    FULL_(ADDRESS|HOUSE)_NUMBER ^san ^situs_NUMBER ^number house ~^(site|loc|structure)?_NUMBER ~^str`,
  houseNumberSuffix: `(ADDRESS|HOUSE|STREET|a)?_NUMBER_SUFFIX HOUSE_SUFFIX_CODE? addrnsfx hns sns
    (HOUSE|STREET)?_NUMBER?_FRACTION_NUMBER? ~ADDRESS?_SUFFIX
    ~(SUFFIX|POST|sub)_ADDRESS?_NUMBER ~NUMBER?_ext(ension)?`,
  fullStreetName: 'ROAD_NAME?_FULL FULL_ROAD_NAME? ROAD_FULL_NAME primaryname ^FULL_NAME',
  streetName: `STREET_NAME ROAD_NAME addrstreet addrsn ^stn basename streetbody street road ^rd str
    ~^(s|f|fea|situsf?|ADDRESS)?NAME`,
  preModifier: 'ROAD?_NAME?_PRE_MODIFIER',
  preType: 'ROAD?_NAME?_PRE_TYPE ROAD?_TYPE_PRE ^stp addrpt',
  preSeparator: 'ROAD?_NAME?_PRE_TYPE?_sep(arator)?',
  postModifier: 'ROAD?_NAME?_(POST|SUFFIX)_MODIFIER ^pom',
  building: 'BUILDING BUILDING_NUMBER',
  floor: 'floor',
  unitType: 'UNIT_(TYPE|desc)_CODE? sub_ADDRESS_TYPE subtype1',
  unit: `unit_(ID|NUMBER)? (BUILDING|STREET|sub|sec|UNIT)?_UNIT_(ID|NUMBER|NAME|VALUE)?
    sub_ADDRESS_(ID|NUMBER)? subid1 ~ADDRESS_(line)?2`,
  municipality: `incmuni incorporatedmunicipality MUNICIPALITY_NAME? ctuname town_NAME? city_NAME? ^mcn
    township jurisdiction POSTAL_(COMMUNITY|city|town)_NAME? msag_COMMUNITY? ^community ^COMMUNITY_NAME
    (city|town)_POSTAL`,
  // Beside a municipality column, which takes the first of these in a file that has no other.
  postalCity:
    'POSTAL_(COMMUNITY|city|town)_NAME? (city|town)_POSTAL msag_COMMUNITY? ^COMMUNITY_NAME?',
  postalCode: 'post(al)?code (pstl)?zip_CODE?5? ~postal',
  structureValue: '(structure|BUILDING)_VALUE (assessed)?_IMPROVEMENT_VALUE ~^improvements?',
  siteType: `^site_TYPE ^place_TYPE ~(struc(t|ture)?|BUILDING|dwelling)_(TYPE|use|desc)
    ~(ADDRESS|point|pt|prop(erty)?)_(TYPE|use|class)_(desc(ription)?)?
    ~((land)?use|class|lu)_(TYPE|CODE|desc(ription)?)? ~occupancy ~category ~^structure ~^TYPE`,
  unitCount: `(res(idential)?|dwelling|dwel|living|liv|housing)_units?_(count|cnt)? unit_(count|cnt)
    (NUMBER_(of)?|total|tot)_(res)?_units ~^units`,
  parcelId: `^parcel_(ID|NUMBER|key|pin) ^apn ^pin ^pid ^parid ^span ^tax_(parcel|map|lot|acct|account)_(ID|NUMBER)?
    ^[a-z]?cad_(ID|NUMBER) ^printkey ^sbl ^bbl ^folio ^maplot ~^parcel`,
  status: '~^(ADDRESS|point|pt|site|life(cycle)?|record)?_status ~^life_cycle',
  // Row numbers such as OBJECTID and FID are absent: they change with each export.
  sourceId: 'nguid ^esiteid ^siteaddid ^uuid ^globalid ^guid ^addresspointid ^addressid',
};

export const INACTIVE_STATUS =
  /^(retired|in-?active|not active|deleted|removed|demolished|historic(al)?|obsolete|void(ed)?|invalid|cancell?ed|expired)$/i;
const ACTIVE_STATUS =
  /^(active|current|existing|pending|proposed|provisional|reserved|temporary|official|valid)$/i;

/** Whether a cell's text can be a value of the column. */
export const VALUE_TESTS: Partial<Record<AddressColumn, (text: string) => boolean>> = {
  geometry: text => parseGeometry(text) !== 'invalid_position',
  latitude: isLatitudeText,
  longitude: isLongitudeText,
  fullAddress: text => /^\D?\d\S* .*\p{L}/u.test(text),
  preDirectional: isDirectional,
  postDirectional: isDirectional,
  streetType: isStreetType,
  houseNumber: text => /^\D?\d\S*( \S| \d\/\d)?$/.test(text),
  houseNumberSuffix: text => /^([a-z]|\d\/\d)$/i.test(text),
  unit: text => /^(\S+ |#)?(\D?-?\d{1,4}-?\D?|\D)$/.test(text),
  municipality: text => /\p{L}/u.test(text),
  postalCity: text => /\p{L}/u.test(text),
  status: text => ACTIVE_STATUS.test(text) || INACTIVE_STATUS.test(text),
  postalCode: text => /^\d{3}/.test(text),
  structureValue: text => /^\$?[\d,]{5,}(\.\d+)?$/.test(text),
  siteType: siteType => proposeStructure({ siteType, unitCount: null }) !== null,
  unitCount: text => /^\d{1,4}(\.0+)?$/.test(text),
  parcelId: text => /\d/.test(text),
};
