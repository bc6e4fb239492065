import { buildGpx } from '../../../test/support/gpxBuilders';
import { parseGpx } from './parseGpx';

const ROUTE_FILE = buildGpx(
  '<rte><name>To Vis</name>',
  '<rtept lat="43.5" lon="16.44"><name>Split</name></rtept>',
  '<rtept lat="43.04" lon="16.08"><name>Komiža</name></rtept>',
  '</rte>',
);

describe('a route', () => {
  const expectedPoints = [
    { lat: 43.5, lon: 16.44, name: 'Split' },
    { lat: 43.04, lon: 16.08, name: 'Komiža' },
  ];

  it.each([
    ['plain GPX 1.1', ROUTE_FILE],
    ['GPX 1.0', ROUTE_FILE.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['a byte order mark', `\uFEFF${ROUTE_FILE}`],
    ['CRLF line ends', ROUTE_FILE.replaceAll('\n', '\r\n')],
    ['no line ends', ROUTE_FILE.replaceAll('\n', '')],
    ['single quotes', ROUTE_FILE.replaceAll('"', "'")],
    ['lon before lat', ROUTE_FILE.replace(/(lat="[^"]*") (lon="[^"]*")/g, '$2 $1')],
    ['namespace prefixes', ROUTE_FILE.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['CDATA', ROUTE_FILE.replace('Split', '<![CDATA[Split]]>')],
    ['a character reference', ROUTE_FILE.replace('ž', '&#382;')],
    ['a combining accent', ROUTE_FILE.normalize('NFD')],
    ['a name on its own line', ROUTE_FILE.replace('Split', '\n  Split\n')],
    ['a name with an attribute', ROUTE_FILE.replace('<name>Split', '<name lang="hr">Split')],
    ['a comment after the root', `${ROUTE_FILE}<!-- end -->`],
  ])('is read from a file with %s', (_form, text) => {
    const expectedRoutes = [{ kind: 'route', name: 'To Vis', points: expectedPoints }];
    expect(parseGpx(text)).toEqual({ status: 'parsed', name: null, routes: expectedRoutes });
  });
});

describe('names', () => {
  it.each([
    ['001', '001'],
    ['Foxy&apos;s &amp; &lt;Taboo&gt;', "Foxy's & <Taboo>"],
    ['&amp;lt;', '&lt;'],
    ['Rum & Lime', 'Rum & Lime'],
    [' ', null],
  ])('reads <name>%s</name> as %p', (content, expectedName) => {
    const result = parseGpx(buildGpx(`<wpt lat="1" lon="2"><name>${content}</name></wpt>`));
    expect(result).toHaveProperty('routes.0.points.0.name', expectedName);
  });

  it('gives the only route the name in the metadata', () => {
    const text = buildGpx('<metadata><name>Crossing</name></metadata><rte><rtept lat="1" lon="2"/></rte>');
    expect(parseGpx(text)).toMatchObject({ name: 'Crossing', routes: [{ name: 'Crossing' }] });
  });

  it('reads the name of a GPX 1.0 file from its root', () => {
    expect(parseGpx(buildGpx('<name>Crossing</name><wpt lat="1" lon="2"/>'))).toMatchObject({ name: 'Crossing' });
  });

  it('keeps the name of a track point with that point', () => {
    const text = buildGpx(
      '<trk><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"><name></name></trkpt>',
      '<trkpt lat="3" lon="3"><ele>0</ele><name>Rum &amp; Lime</name></trkpt></trkseg></trk>',
    );
    expect(parseGpx(text)).toMatchObject({
      routes: [{ points: [{ name: null }, { name: null }, { name: 'Rum & Lime' }] }],
    });
  });
});

describe('structure', () => {
  it('joins the segments of a track', () => {
    const text = buildGpx(
      '<trk><trkseg><trkpt lat="1" lon="2"/></trkseg><trkseg><trkpt lat="3" lon="4"/></trkseg></trk>',
    );
    expect(parseGpx(text)).toMatchObject({ routes: [{ kind: 'track', points: [{ lat: 1 }, { lat: 3 }] }] });
  });

  it('lists routes, then tracks, then waypoints', () => {
    const text = buildGpx(
      '<wpt lat="1" lon="2"/>',
      '<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>',
      '<rte><rtept lat="1" lon="2"/></rte>',
    );
    expect(parseGpx(text)).toMatchObject({ routes: [{ kind: 'route' }, { kind: 'track' }, { kind: 'waypoints' }] });
  });

  it('omits a route without points', () => {
    const text = buildGpx('<rte><name>Empty</name></rte><wpt lat="1" lon="2"/>');
    expect(parseGpx(text)).toMatchObject({ routes: [{ kind: 'waypoints' }] });
  });
});

describe('failures', () => {
  it.each([
    ['an empty file', 'notGpx', ''],
    ['CSV', 'notGpx', 'lat,lon\n43.5,16.44'],
    ['KML', 'notGpx', '<?xml version="1.0"?><kml><Document/></kml>'],
    ['a page that quotes GPX', 'notGpx', '<html><gpx></gpx></html>'],
    ['a file without points', 'noPoints', buildGpx('<rte/>')],
    ['a self-closing root', 'noPoints', '<gpx version="1.1"/>'],
    ['an unclosed point', 'malformed', ROUTE_FILE.replace('</rtept>', '')],
    ['an unclosed waypoint before a route', 'malformed', ROUTE_FILE.replace('<rte>', '<wpt lat="1" lon="2"><rte>')],
    ['raw HTML in a description', 'malformed', ROUTE_FILE.replace('</rtept>', '<desc>a<br>b<br>c</desc></rtept>')],
    ['an extra closing tag', 'malformed', ROUTE_FILE.replace('</rtept>', '</b></rtept>')],
    ['an unclosed comment', 'malformed', ROUTE_FILE.replace('<rte>', '<!-- <rte>')],
    ['two concatenated files', 'malformed', ROUTE_FILE + ROUTE_FILE],
  ])('reports %s as %s', (_input, expectedStatus, text) => {
    expect(parseGpx(text)).toEqual({ status: expectedStatus });
  });

  it('reports a cut anywhere inside the root element as truncated', () => {
    const lengths = Array.from(ROUTE_FILE.trimEnd(), (_, index) => index).slice(ROUTE_FILE.indexOf(' version="1.1"'));
    const statuses = lengths.map((length) => parseGpx(ROUTE_FILE.slice(0, length)).status);
    expect(new Set(statuses)).toEqual(new Set(['truncated']));
  });

  it.each(['90.1', '', 'north', '43,04', '0x10', '1.2.3', 'NaN'])('names the point whose lat is "%s"', (latText) => {
    expect(parseGpx(ROUTE_FILE.replace('43.04', latText))).toEqual({
      status: 'invalidCoordinate',
      routeName: 'To Vis',
      pointNumber: 2,
      latText,
      lonText: '16.08',
    });
  });

  it('rejects a longitude beyond 180', () => {
    expect(parseGpx(ROUTE_FILE.replace('16.08', '-180.5')).status).toBe('invalidCoordinate');
  });
});
