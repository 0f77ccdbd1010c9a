import { LIMITS, type AddressImportOptions } from '@aftermark/domain';
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readAddressFile } from '../../../../test/support/data/readAddressFile';
import { DataFileError } from '../../dataFiles/DataFileError';

const HEADER = 'address,unit,city,zip,latitude,longitude';
const ROW = '12 N Peña St,2,Barre,05641,44.2,-72.5';
const CSV = `${HEADER}\n${ROW}\n`;
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { number: '12', street: 'N PEÑA ST', unit: '2', city: 'BARRE', postcode: 5641 },
  geometry: { type: 'Point', coordinates: [-72.5, 44.2, 180] },
});
const COLLECTION = `{"type":"FeatureCollection","crs":{"properties":{}},"features":[${FEATURE}]}`;
const EXPECTED_POINT = {
  street: '12 N Peña St',
  unit: '2',
  municipalityName: 'Barre',
  postalCode: '05641',
  lat: 44.2,
  lng: -72.5,
};

describe('equivalent files', () => {
  it.each<[string, string | Buffer, AddressImportOptions?]>([
    ['a clean CSV', CSV],
    ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', `sep=;\n${CSV.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['tabs and an empty cell', `note,${HEADER}\n,${ROW}`.replaceAll(',', '\t')],
    ['upper case', CSV.toUpperCase()],
    ['lower case', CSV.toLowerCase()],
    [
      'a title and blank rows',
      `Address points, "2024" export\n\n,,,\n${HEADER}\n,,,,,\n${ROW}\n\n`,
    ],
    ['a ZIP code without its zero', CSV.replace('05641', '5641')],
    ['a ZIP+4 as a number', CSV.replace('05641', '56411234.0')],
    ['gzip', gzipSync(CSV)],
    [
      'an owner, a kind of building and a location pair',
      'Full Name,Building,Number,Street,Unit,City,Zip,Location\nAda Lee,house,12,12 N Peña St,2,Barre,05641,"(44.2, -72.5)"',
    ],
    [
      'Windows-1252 with the encoding option',
      Buffer.from(CSV, 'latin1'),
      { encoding: 'windows-1252' },
    ],
    [
      'UTF-16 with the encoding option',
      Buffer.from(`\ufeff${CSV}`, 'utf16le'),
      { encoding: 'utf-16le' },
    ],
    ['a feature collection', COLLECTION],
    [
      'an indented, gzipped feature collection',
      gzipSync(JSON.stringify(JSON.parse(COLLECTION), null, 2)),
    ],
    ['one feature per line', `\n${FEATURE}\r\n\n`],
    ['a GeoJSON text sequence', `\u001e${FEATURE}\n`],
    [
      'a footprint',
      FEATURE.replace('[-72.5,44.2,180]', '[[[-72.6,44.1],[-72.4,44.1],[-72.4,44.3]]]'),
    ],
    [
      'NG911',
      'Add_Number,St_PreDir,St_Name,St_PosTyp,Unit,Post_Comm,Inc_Muni,Post_Code,Long,Lat\n12,North,Peña,Street,2,Websterville,Barre,05641,-72.5,44.2',
    ],
    [
      'the National Address Database',
      'AddNo_Full,St_Name,StNam_Full,Floor,Unit,Inc_Muni,Zip_Code,Longitude,Latitude\n12,Peña,N Peña St,1,2,Barre,05641,-72.5,44.2',
    ],
    [
      'OpenAddresses',
      'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE\n-72.5,44.2,12,N PEÑA ST,2,BARRE,05641',
    ],
    [
      'Esri with projected X and Y beside degrees',
      'X,Y,ADDRNUM,FULLNAME,UNITID,MUNICIPALITY,ZIPCODE,LON,LAT\n1640419,620000,12,N Peña St,2,Barre,05641,-72.5,44.2',
    ],
    [
      'names shortened by a shapefile',
      'HOUSE_NUMB,PRE_DIRECT,STREET_NAM,STREET_TYP,UNIT_NUMBE,MUNICIPALI,POSTAL_COD,POINT_X,POINT_Y\n12.0,N,Peña,St,2,Barre,05641,-72.5,44.2',
    ],
    [
      'a number in "address", and well-known text',
      'Address,Street,Apt,Town,Zip,the_geom\n12,N Peña St,2,Barre,05641,POINT (-72.5 44.2)',
    ],
    [
      'a unit and locality in the full address',
      'Full Address,Town,Y,X\n"12 N Peña St 2, Barre, VT 05641",Barre,44.2,-72.5',
    ],
    [
      'columns named by options',
      `a,b,c,d,e,f\n${ROW}`,
      {
        fullAddress: 'A',
        unit: 'b',
        municipality: 'c',
        postalCode: 'd',
        latitude: 'e',
        longitude: 'f',
      },
    ],
  ])('reads %s', async (_name, content, options) => {
    expect(await readAddressFile(content, options, 3)).toMatchObject({
      points: [EXPECTED_POINT],
      skippedRows: [],
    });
  });

  it('reads a property that first appears in a later feature', async () => {
    const { points } = await readAddressFile(
      `${FEATURE.replace('"unit":"2",', '')}\n`.repeat(300) + FEATURE,
    );
    expect(points.map(point => point.unit)).toEqual([...Array(300).fill(null), '2']);
  });

  it.each([
    ['2,3,Apt,301', 'Bldg 2 Apt 301'],
    ['Building B,,,4', 'Bldg B Unit 4'],
    [',2nd Floor,,', 'Floor 2nd'],
    ['0,0,,0', null],
  ])('composes the unit from the parts %s', async (cells, unit) => {
    const { points } = await readAddressFile(
      `address,y,x,building,floor,unit_type,unit\n1 Oak St,44,-72,${cells}`,
    );
    expect(points.map(point => point.floorUnit ?? point.unit)).toEqual([unit]);
  });

  it('reads structure values, and counts those that are ambiguous or above the limit', async () => {
    const values = [
      '"$210,000"',
      '210000.50000000',
      '"210.000,5"',
      '"210 000,50"',
      '0',
      '210.000',
      '900000000',
    ];
    const { points, ignoredValueCount } = await readAddressFile(
      [`${HEADER},Bldg_Value`, ...values.map(value => `${ROW},${value}`)].join('\n'),
    );
    expect(points.map(point => point.structureValue)).toEqual([
      21_000_000,
      21_000_050,
      21_000_050,
      21_000_050,
      null,
      null,
      null,
    ]);
    expect(ignoredValueCount).toBe(2);
  });
});

describe('bad input', () => {
  it('reports skipped rows by reason and row number', async () => {
    const rows = [
      ROW,
      '',
      '12,,,,44.2,-72.5',
      '1 Oak St,,,,0,0',
      '2 Oak St,,,,<Null>,',
      '3 Oak St,,,,north,west',
      `4 Oak St,${ROW}`,
      `${'x'.repeat(400)},,,,44.2,-72.5`,
    ];
    expect((await readAddressFile([HEADER, ...rows].join('\n'))).skippedRows).toEqual([
      { reason: 'no_position', count: 2, rowNumbers: [5, 6] },
      { reason: 'no_street', count: 1, rowNumbers: [4] },
      { reason: 'invalid_position', count: 1, rowNumbers: [7] },
      { reason: 'extra_cells', count: 1, rowNumbers: [8] },
      { reason: 'too_long', count: 1, rowNumbers: [9] },
    ]);
  });

  it.each<[RegExp, string | Buffer, AddressImportOptions?]>([
    [/projected/, 'address,x,y\n12 Oak St,1640419.5,620000.1'],
    [/projected/, FEATURE.replace('-72.5,44.2', '-8070663,5496447')],
    [/swapped/, 'address,x,y\n12 Oak St,44.2,-72.5'],
    [/swapped/, FEATURE.replace('-72.5,44.2', '38.5,-122.4')],
    [/no minus sign/, CSV.replace('-72.5', '72.5')],
    [/No longitude column.*columns are: address, lat/, 'address,lat\n12 Oak St,44.2'],
    [/No address column/, 'owner,lat,lon\nLee,44.2,-72.5'],
    [/No house number column/, 'civic,street,lat,lon\n12,Oak St,44.2,-72.5'],
    [/"Parcel" \(Structure value\) is not in the file/, CSV, { structureValue: 'Parcel' }],
    [/not valid utf-8.*encoding option/, Buffer.from(CSV, 'latin1')],
    [/not a known encoding/, CSV, { encoding: 'ebcdic' }],
    [/empty/, ' \n'],
    [/no address rows/, HEADER],
    [/ZIP archive/, 'PK\u0003\u0004'],
    [/gzip file is damaged/, gzipSync(CSV).subarray(0, 40)],
    [/not valid CSV.*line/, `${CSV}"13 Oak St,,,,44.2,-72.5`],
    [/ends unexpectedly at feature 2/, `${FEATURE}\n${FEATURE.slice(0, 50)}`],
    [/nesting is too deep/, '{"a":'.repeat(1_000)],
    [/too large/, `{"a":"${'x'.repeat(LIMITS.addressRowLength)}`],
    [/is too long/, CSV + ','.repeat(LIMITS.addressRowLength * 2)],
    [/more than 1,000 columns/, `${HEADER}${',x'.repeat(1_000)}\n${ROW}`],
  ])('refuses a file with %s', async (message, content, options) => {
    await expect(readAddressFile(content, options)).rejects.toMatchObject({
      name: 'DataFileError',
      message: expect.stringMatching(message),
    });
  });

  it('gives valid points or a refusal for any corruption of a file', async () => {
    const insertions = fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc
        .constantFrom(
          '"',
          ',',
          '\n',
          '\0',
          '{',
          '}',
          '[',
          ']',
          'null',
          '[[],1]',
          '1e999',
          '"__proto__":{},',
          '\\ud800',
        )
        .map(text => Buffer.from(text)),
    );
    const corruptedFiles = fc
      .tuple(
        fc.constantFrom(CSV + ROW, COLLECTION, FEATURE + FEATURE, gzipSync(CSV)),
        fc.array(fc.tuple(fc.nat(300), fc.nat(12), insertions), { minLength: 1, maxLength: 3 }),
      )
      .map(([content, edits]) =>
        edits.reduce(
          (bytes, [offset, length, insertion]) =>
            Buffer.concat([bytes.subarray(0, offset), insertion, bytes.subarray(offset + length)]),
          Buffer.from(content),
        ),
      );
    const arbitraryFeatures = fc
      .record({
        properties: fc.oneof(fc.jsonValue(), fc.record({ address: fc.jsonValue() })),
        geometry: fc.record({ coordinates: fc.jsonValue() }),
      })
      .map(feature => JSON.stringify(feature));

    await fc.assert(
      fc.asyncProperty(fc.oneof(corruptedFiles, arbitraryFeatures, fc.json()), content =>
        readAddressFile(content).then(
          ({ points }) => {
            for (const point of points) {
              expect(Math.abs(point.lat)).toBeLessThanOrEqual(90);
              expect(Math.abs(point.lng)).toBeLessThanOrEqual(180);
              expect(Object.values(point).join()).not.toMatch(/[\0\p{Cs}]/u);
            }
          },
          error => void expect(error).toBeInstanceOf(DataFileError),
        ),
      ),
      { seed: 4, numRuns: 1_500 },
    );
  });
});
