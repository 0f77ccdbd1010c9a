import { expect, it } from 'vitest';
import { readAddressFile } from '../../../../test/support/data/readAddressFile';

/** Reads a CSV with a position added to each row, and returns each street with its unit. */
async function readAddresses(header: string, ...rows: string[]): Promise<string[]> {
  const { points } = await readAddressFile(
    [`${header},lat,lon`, ...rows.map(row => `${row},44.2,-72.5`)].join('\n'),
  );
  return points.map(({ street, unit }) => (unit ? `${street} | ${unit}` : street));
}

it.each([
  'Add_Number,AddNum_Suf,StN_PreDir,StreetName,StN_PosTyp,StN_PosDir,Unit',
  'Add_Number,AddNum_Suf,LSt_PreDir,LSt_Name,LSt_Type,LSt_PosDir,Unit',
  'HNO,HNS,PRD,RD,STS,POD,UNIT',
  'SAN,HALF,PRD,STN,STS,POD,APT',
  'HOUSENUM,FRAC,ST_PREFIX,ST_NAME,ST_TYPE,ST_SUFFIX,UNITNUM',
  'AddNum,AddNumSuff,PrefixDir,StreetName,StreetType,SuffixDir,UnitID',
  'H_NO,HNO_SUFFIX,PRE_DIRECT,ST_NAME,POST_TYPE,POST_DIREC,APARTMENT',
  'ADDR_HN,ADDR_FRAC,ADDR_PD,ADDR_SN,ADDR_ST,ADDR_SD,ADDR_UNIT',
  'NUM,EXTENSION,PREFIX,NAME,TYPE,SUFFIX,BLDGUNIT',
  'SitusNum,SitusFrac,Situs_DirPre,Situs_Street,Situs_Suffix,Situs_PostDir,SitusUnitNumber',
  'gis.sde.points.HSE_NBR,HSE_FRAC_NBR,HSE_DIR_CD,STR_NM,STR_SFX_CD,STR_SFX_DIR_CD,SUITE',
  'Number,Fraction,NEWS,Street,MODE,QDRT,Address 2',
])('reads the parts under %s', async header => {
  expect(await readAddresses(header, '12,1/2,N,Oak,St,SW,4')).toEqual(['12 1/2 N Oak St SW | 4']);
});

it.each(['SITEADD', 'FULL_ADDS', 'Whole_Address', 'PhysAddr', 'LOCATION', 'Label'])(
  'reads a full address under %s',
  async header => expect(await readAddresses(header, '12 Oak St')).toEqual(['12 Oak St']),
);

it.each([
  ['a route number and class', 'ROADTYPE,ROADNUMBER,HOUSENUM,ST_NAME', 'C,329,12,Oak St'],
  ['a parcel number and a kind of site', 'PARCEL_NUM,TYPE,NUM,STREET', '7001,Residence,12,Oak St'],
  ['an owner', 'NAME,ADDRNUM,FULLNAME', 'Ada Lee,12,Oak St'],
  ['a mailing address', 'ADDRESS1,SITUS_NUM,SITUS_STREET', '9 Elm St,12,Oak St'],
  ['a mailing address beside a full one', 'STREET_ADDRESS,PROP_ADDR', '9 Elm St,12 Oak St'],
  ['a city in the second line', 'ADDRESS1,ADDRESS2', '12 Oak St,Barre VT'],
  ['a state after the street', 'NUMBER,STREET,STATE', '12,Oak St,NE'],
  ['a label of the number alone', 'LABEL,NUMBER,STREET', '12,12,Oak St'],
])('ignores %s', async (_name, header, row) => {
  expect(await readAddresses(header, row)).toEqual(['12 Oak St']);
});

it.each([
  ['Address', '450 E 300 S', '450 E 300 S'],
  ['AddNum_Pre,Add_Number,St_Name', '37,12,75th St', '37-12 75th St'],
  ['AddNum_Pre,AddNo_Full,St_Name', 'N,N1234,County Road E', 'N1234 County Road E'],
  ['Address,Unit', '12 Oak St Bldg 2,Apt 3', '12 Oak St | Bldg 2 Apt 3'],
  ['Address,Unit', '12 Oak St Bldg 2 Apt 3,3', '12 Oak St | Bldg 2 Apt 3'],
  ['Number,Street,Unit', '12,Forest Road 7,A', '12 Forest Road 7 | A'],
  ['Number,Fraction,Street', '12,2-Jan,Oak St', '12 1/2 Oak St'],
  ['Number,Street,Unit', '14-Dec,Oak St,Feb-45', '12-14 Oak St | 2-45'],
])('reads %s with %s', async (header, row, expected) => {
  expect(await readAddresses(header, row)).toEqual([expected]);
});

it('keeps the meaning that the first values gave an ambiguous header', async () => {
  const suffixes = [...Array(250).fill(''), ...Array(150).fill('St'), 'Grade'];
  const addresses = await readAddresses(
    'NUMBER,SUFFIX,STREET',
    ...suffixes.map(suffix => `12,${suffix},Oak`),
  );
  expect([...new Set(addresses)]).toEqual(['12 Oak', '12 Oak St', '12 Oak Grade']);
});

it.each([
  ['X,Y,POINT_X,POINT_Y', '-72.5,44.2,1640419,620000'],
  ['X,Y,Long,Lat', '-72.5,44.2,,'],
  ['Shape,Location 1', 'Point,"12 Oak St\nBarre, VT\n(44.2, -72.5)"'],
])('takes the position from the columns with degrees among %s', async (header, row) => {
  const { points } = await readAddressFile(`Address,${header}\n12 Oak St,${row}`);
  expect(points).toMatchObject([{ lat: 44.2, lng: -72.5 }]);
});

it('refuses a file without house numbers although a street name begins with a number', async () => {
  await expect(
    readAddresses('CIVIC,STREET', '1,10 Acre Ln', '2,Oak St', '3,Elm St'),
  ).rejects.toThrow(/No house number column/);
});
