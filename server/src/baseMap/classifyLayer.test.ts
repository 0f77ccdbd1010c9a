import { expect, it } from 'vitest';
import { createClassifier } from './classifyLayer';
import { createNameReader } from './featureNames';

it.each([
  ['roads', { FULLNAME: 'I- 89', MTFCC: 'S1100' }, 'I-89', 'highway'],
  ['roads', { FULLNAME: null, MTFCC: 'S1710' }, '', 'path'],
  ['edges', { FULLNAME: 'Green Mountain Railway', MTFCC: 'R1011' }, 'Green Mountain Railway', null],
  [
    'RoadCenterLine',
    { St_PreDir: 'North', St_Name: 'Main', St_PosTyp: 'Street', RoadClass: 'Primary' },
    'N Main St',
    'major_road',
  ],
  [
    'LakeCounty_Centerlines',
    { PRE_DIR: 'E', ST_NAME: 'OAK', ST_TYPE: 'TRL', FUNC_CLASS: 7 },
    'E Oak Trl',
    'local_road',
  ],
  [
    'streets',
    { STREET_NAME: 'ELM ST', STREET_TYPE: 'ST', FUNCCLASS: 'Minor Arterial' },
    'Elm St',
    'major_road',
  ],
  ['export', { OBJECTID: 7, RDFLNAME: 'ONWARD ST' }, 'Onward St', 'local_road'],
  ['export', { PRIMARYNAME: 'VT ROUTE 14' }, 'VT Route 14', 'major_road'],
  ['export', { name: 'Long Trail', highway: 'footway', waterway: null }, 'Long Trail', 'path'],
  ['NHDFlowline', { GNIS_Name: 'Gunners Brook', FType: 460 }, 'Gunners Brook', 'stream'],
  ['stream_centerlines', { NAME: 'Jail Branch' }, 'Jail Branch', 'stream'],
  ['export', { NAME: 'Dog River' }, 'Dog River', 'stream'],
  ['water_mains', { DIAMETER: 8 }, '', null],
])('reads a line of the layer %s with %j', (title, attributes, expectedName, expectedKind) => {
  const name = createNameReader([attributes])(attributes);
  const kind = createClassifier([title], Object.keys(attributes), [name])(attributes, name, false);
  expect([name, kind]).toEqual([expectedName, expectedKind]);
});
