import type { AddressColumn } from '@aftermark/domain';

/**
 * The headers of each column, best first, in lower case and without punctuation. They come from
 * NENA NG911, the National Address Database, OpenAddresses, Esri's address model and city exports.
 */
export const COLUMN_ALIASES: Record<AddressColumn, string> = {
  fullAddress: `primaryaddress fulladdress fulladdr addressfull addrfull fulladd addfull
    completeaddress fullstreetaddress siteaddress siteaddr situsaddress situsaddr situs
    propertyaddress propaddress propaddr physicaladdress streetaddress streetaddr staddress staddr
    addressline1 address1 addr1 address addr addresslabel`,
  houseNumberPrefix: `addnumpre addressnumberprefix addrnumprefix preaddrnum anumberpre
    housenumberprefix numberprefix`,
  houseNumber: `addnumber addressnumber addrnumber addressnum addrnum addrnbr addrno addnum addno
    housenumber addrhousenumber housenum housenbr houseno hsenum hsenbr hseno hno addrhn
    streetnumber streetnum streetno stnumber stnum stno strnum anumber saddno addnofull number house`,
  houseNumberSuffix: `addnumsuf addnumsuffix addressnumbersuffix addrnumsuffix addrnumsuf anumbersuf
    housenumbersuffix housesuffix housesuf housesfx hnosuffix streetnumbersuffix numbersuffix numsuf
    hsefracnbr fraction`,
  fullStreetName: `stnamfull fullstreetname streetfullname completestreetname streetnamefull
    fullstreet streetfull fullstname fullroadname primaryname fullname`,
  preModifier: 'stpremod streetnamepremodifier premodifier premod',
  preDirectional: `stpredir streetnamepredirectional streetpredir predirectional predirection predir
    prefixdirection prefixdir dirprefix streetdirection streetdir stdir strdir hsedircd
    streetprefix stprefix prd addrpd prefix direction dir`,
  preType: 'stpretyp stpretype streetnamepretype prefixtype pretype pretyp addrpt',
  preSeparator: 'stpresep streetnamepretypeseparator',
  streetName: `stname streetname strname strnm stnam streetnm roadname rdname addrstreet addrsn
    basename street road rd`,
  streetType: `stpostyp stpostype streetnameposttype posttype postype streettype sttype strtype
    roadtype suffixtype suftype streetsuffix streetsuf streetsfx stsuffix strsfxcd addrst sts
    streettyp sttyp stsuf stsfx rdtype suffix sfx`,
  postDirectional: `stposdir stpostdir streetnamepostdirectional streetpostdir postdirectional
    postdirection postdir posdir suffixdirection suffixdir sufdir dirsuffix strsfxdircd addrsd pod
    quadrant`,
  postModifier: 'stposmod streetnamepostmodifier postmodifier postmod posmod',
  building: 'building bldg buildingnumber bldgnum bldgno',
  floor: 'floor',
  unitType: 'unittype unittyp unitdesignator subtype1',
  unit: `unit unitid unitnumber unitnum unitnbr unitno addrunit addressunit subaddress subid1
    apartment aptnumber aptnum aptno apt suite`,
  municipality: `incmuni incorporatedmunicipality municipality municipalityname muniname muni
    ctuname townname town cityname city addrcity sitecity situscity township jurisdiction postcomm
    postalcommunity postcity postalcity msagcomm community`,
  postalCode: `postcode postalcode zipcode zip zip5 zipcd addrpostcode addrzip sitezip situszip
    postal`,
  latitude: 'latitude lat latdd ddlat latwgs84 pointy y ycoord ycoordinate',
  longitude: `longitude long lon lng longdd londd ddlong ddlon lonwgs84 pointx x xcoord
    xcoordinate`,
  geometry: 'geometry thegeom geom wkt shape point geolocation location',
  structureValue: `structurevalue buildingvalue bldgvalue bldgval improvementvalue improvementsvalue
    improvedvalue improvval imprvalue imprval impvalue impval assessedimprovedvalue`,
  // Row numbers such as OBJECTID and FID are absent: they change with each export.
  sourceId:
    'nguid sitenguid addnguid esiteid siteaddid uuid globalid guid addresspointid addressid',
};
