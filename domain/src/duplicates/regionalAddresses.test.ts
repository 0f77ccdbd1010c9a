import { expect, it } from 'vitest';
import { createProfile } from '../../../test/support/data/matchRecords';
import { createMatchFinder } from './findMatches';

/** Each line holds two addresses, separated by `~`. A unit in its own field follows `|`. */
function parsePairs(table: string): [string, string][] {
  return table
    .trim()
    .split(/\s*\n\s*/)
    .map(line => line.split(' ~ ') as [string, string]);
}

/** Whether each of the two records finds the other as a likely match through its search keys. */
function findLikelyMatches(addresses: string[], distanceM: number): boolean[] {
  const profiles = addresses.map((address, index) => {
    const [street, unit = null] = address.split(' | ');
    return createProfile(String(index), { street, unit, eastM: index * distanceM });
  });
  const findMatches = createMatchFinder(profiles);
  return profiles.map(profile => findMatches(profile)[0]?.level === 'likely');
}

it.each(
  parsePairs(`
    450 E 300 South St ~ 450 E 300S
    450 E 300 S ~ 450E 300S
    450 E 300 S ~ 450 E 300 South Logan UT 84321
    W180N8085 Town Hall Rd ~ W 180 N 8085 Town Hall Road
    N1234 County Road E ~ N 1234 C.R. E
    47-388A Hui Iwa St ~ 47-388 A Hui Iwa St
    1200 FM 1960 Rd W ~ 1200 F.M. 1960 West
    1200 RM 620 ~ 1200 Ranch to Market Road 620
    100 State Highway M-28 ~ 100 M 28
    100 Route 12A ~ 100 Rt 12-A
    20500 W 8 Mile Rd ~ 20,500 West Eight Mile Road
    123 Calle Luna ~ Cll Luna #123
    B-12 Calle 3 ~ Urb. Las Flores, Calle 3 B12
    1500 Avenida Ponce de León ~ 1500 Ave Ponce de Leon
    1200 Avenue E ~ 1200 Av. E
    1200 N St NW ~ 1200 N Street North West
    12 W 42nd St ~ 12 W42nd St
    1 Main St ~ One Main Street
    12 1/2 Main St ~ 12.5 Main St
    12 Main St ~ 12, 14, 16 Main St
    12 Dr Martin Luther King Jr Blvd ~ 12 M L King Blvd
    12 Main St ~ First Baptist Church, 12 Main St
    12 Oak Ct ~ 12 Oak Ct 06107
    12 Oak St NE ~ 12 Oak St NE 20002
    12 Oak St ~ 12 Oak St Upper Darby PA 19082, USA
    12 Oak St | 2 ~ 12 Oak St Apt 2 West Hartford
    12 Oak St | Appt 2 ~ 12 Oak St | Apartment Two
    12 Oak St | Bldg 2 Apt 3 ~ 12 Oak St Apt 3 | Building 2
    12 Oak St | Rear ~ 12 Rear Oak St
    12 Oak St ~ 12 Oak St, N Adams
    212 W Washington | 1506 ~ 212 W Washington #1506
    12 Broadway | 2A ~ 12 Broadway 2A
    425 N 100 W | BSMT ~ 425 N 100 W basement
    RR 3 Box 9 ~ Rural Route 3 Box 9
    RR 3 Box 9 ~ R.R. #3, Box 9, Alder, VT 05641
    RR3 Box 9A ~ Box 9-A, RFD 3
    HC 1 Box 20 ~ Highway Contract Route 01 Box 20
  `),
)('matches "%s" and "%s" anywhere in a municipality', (left, right) => {
  expect(findLikelyMatches([left, right], 2_000)).toEqual([true, true]);
});

it.each(
  parsePairs(`
    37-12 75th St ~ 3712 75th St
    104-06 Queens Blvd ~ 10406 Queens Blvd
    104-05 Queens Blvd ~ 104-5 Queens Blvd
    1234 N 500 W ~ 1234 N County Road 500 W
    123 Calle Luna ~ 123 Luna St
    24 El Camino Real ~ 24 Camino Real
    12 8th St ~ 12 Eigth St
    12 Twenty First St ~ 12 Twnety First St
    12 N 70th St ~ 12 Norrth 70
    12 Greene 721 Rd ~ 12 Greene 721
    12 Hillcrest Dr ~ 12 Hill Crest
    12 Elm Hill Pike ~ 12 Elm Hill Pk
    12 Oak Ter ~ 12 Oak Tr
    12 Oak Trl ~ 12 Oak Tr
    12 Dam Site Rd ~ 12 Dam Site Raod
    12 Georgia Ave NW ~ 12 Georgia NW
    12 Main St ~ 12 Mian St Springfield
    12 Main St ~ 12 Main St Hartford CT
    12 Main St ~ 12 Main St Lake Charles LA
    12 Broadway ~ 12 Broadway New York NY 10004
    18-D Main St ~ 18 Main St | Apt D
    18-E Main St ~ 18 Main Street #E
    Lot 2-B MN 108 ~ MN Hwy 108 | Lot 2B
    RR 3 Box 9 ~ Box 9
  `),
)('matches "%s" and "%s" only nearby', (left, right) => {
  expect(findLikelyMatches([left, right], 70)).toEqual([true, true]);
  expect(findLikelyMatches([left, right], 80)).toEqual([false, false]);
});

it.each(
  parsePairs(`
    485 E 400 N ~ 485 N 400 E
    N1234 County Road E ~ N1234 County Road EE
    1200 Avenue N ~ 1200 Avenue M
    31-33 30th St ~ 31-35 30th St
    321 A N West St ~ 321 B N West St
    3690 Q King St ~ 3690 King St
    12E Main St ~ 12 Main St
    Calle Luna 123 ~ Calle Luna 125
    A-12 Calle 3 ~ A-13 Calle 3
    Lot 4 Shady Acres ~ Lot 5 Shady Acres
    12 Main St, Shady Acres Lot 4 ~ 12 Main St, Shady Acres Lot 5
    12 Main St, Cabin 4 ~ 12 Main St, Cabin 5
    12 Main St, left side ~ 12 Main St, right side
    12 Main St, guest house ~ 12 Main St
    12 Main St #10101 ~ 12 Main St #10102
    12 Main St | Apt 3 Bldg 2 ~ 12 Main St | Bldg 3 Apt 2
    12 Main St Bldg 2 | Apt 2 ~ 12 Main St | Bldg 2
    18-D Main St ~ 18 Main St | Apt C
    18-D Main St ~ 20 Main St | Apt D
    731-3 Hill St ~ 731 Hill St
    731-3 Hill St ~ 733 Hill St
    711-3 Hill St ~ 711-13 Hill St
    RR 3 Box 9 ~ RR 3 Box 10
    RR 3 Box 9 ~ RR 4 Box 9
    RR 3 Box 9 ~ Box 10
    RR 3 Box 9 Lot 1 ~ RR 3 Box 9 Lot 2
    Route 2 bridge ~ Route 2 culvert
    Bridge on Mill Rd ~ Culvert on Mill Rd
    Pump station 1 ~ Pump station 2
    North pier ~ South pier
  `),
)('distinguishes "%s" from "%s" at one position', (left, right) => {
  expect(findLikelyMatches([left, right], 0)).toEqual([false, false]);
});

it.each(
  parsePairs(`
    Mill Rd bridge ~ Bridge on Mill Road
    Mill Rd bridge ~ Mill Rd brdige
    Main St bridge ~ Main Street
    VT 14 culvert ~ Route 14
    Mc Kay Rd ~ McKay Road
  `),
)('matches the unnumbered "%s" and "%s" within 15 m', (left, right) => {
  expect(findLikelyMatches([left, right], 10)).toEqual([true, true]);
  expect(findLikelyMatches([left, right], 20)).toEqual([false, false]);
});

it.each(
  parsePairs(`
    42 Street ~ 42 Street
    8 Mile Rd ~ 8 Mile Rd
    300 South ~ 300 South
    100 block of Main St ~ 100 block of Main St
    I-35 frontage road ~ I-35 frontage road
    12,14,16 Oak St ~ 12,14,16 Elm St
    55 W North Temple ~ 55 W South Temple
    12 East St ~ 12 West St
    1200 112th St E ~ 1200 112th St Ct E
    12 Georgia NW ~ 12 Virginia NW
    12 Creek Rd ~ 12 Brook Rd
    12 Birchwood Dr ~ 12 Beechwood Dr
    12 Roberts Ct ~ 12 Roberts La
    24 Via Verde ~ 24 Calle Verde
    12 Oak St ~ 12 Oak Ct Springfield
    12 Oak St S ~ 12 Oak St N Springfield
    12 Pine St ~ 12 Pine Needle Path
    12 Mill Creek Rd ~ 12 Mill Creek Farm Rd
  `),
)('counts both "%s" and "%s" beyond 15 m', (left, right) => {
  expect(findLikelyMatches([left, right], 20)).toEqual([false, false]);
});
