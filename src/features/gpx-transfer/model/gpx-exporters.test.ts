import { parseGpx } from './parse-gpx';

// Each sample is written for this test, in the structure that the named program uses.

function readDocument(xml: string) {
  const result = parseGpx(xml);
  if (!result.isValid) throw new Error(`xml must be valid GPX, received ${result.error.code}`);
  return result.document;
}

const readWaypoint = (content: string) =>
  readDocument(`<gpx><wpt lat="49" lon="3">${content}</wpt></gpx>`).waypoints[0];

test('a Garmin route follows its shaping points', () => {
  const { routes } = readDocument(`<gpx creator="Garmin Desktop App"><rte>
    <rtept lat="49.1" lon="3"><name>Car park</name><extensions><trp:ViaPoint/>
      <gpxx:RoutePointExtension><gpxx:Subclass>00</gpxx:Subclass>
        <gpxx:rpt lat="49.2" lon="3"><gpxx:Subclass>01</gpxx:Subclass></gpxx:rpt>
        <gpxx:rpt lat="49.3" lon="3"/>
      </gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="49.4" lon="3"/>
  </rte></gpx>`);

  expect(routes[0].points.map(({ lat }) => lat)).toEqual([49.1, 49.2, 49.3, 49.4]);
});

test.each([
  ['OsmAnd', '<metadata><name>Sunday</name><author><name>Anne</name></author></metadata>'],
  ['GPX 1.0', '<name>Sunday</name><author>Anne</author>']
])('an unnamed track takes the name of its %s file', (_, header) => {
  const { tracks } = readDocument(`<gpx>${header}<trk><trkseg/></trk></gpx>`);

  expect(tracks[0].name).toBe('Sunday');
});

test('a Strava or Komoot track is read without its elevations and sensor values', () => {
  const { tracks } = readDocument(`<gpx creator="StravaGPX">
    <metadata><name>File</name><time>2026-10-04T07:00:00Z</time></metadata>
    <trk><name>Morning hike</name><type>hiking</type><trkseg>
      <trkpt lat="49.3701000" lon="2.9052000"><ele>61.2</ele><time>2026-10-04T08:00:00.000Z</time>
        <extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>92</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>
      </trkpt>
    </trkseg></trk></gpx>`);

  expect(tracks).toEqual([
    {
      name: 'Morning hike',
      description: null,
      segments: [[{ lat: 49.3701, lon: 2.9052, time: Date.UTC(2026, 9, 4, 8) }]]
    }
  ]);
});

test.each([
  ['Ditch', 'Ditch', 'Ditch'],
  ['Ditch', 'Oak', 'Ditch'],
  ['Oak', 'Ditch', 'Ditch'],
  ['Ditch', 'Five ceps', 'Ditch\n\nFive ceps']
])('the waypoint Oak with cmt %j and desc %j is described as %j', (cmt, desc, expectedText) => {
  const waypoint = readWaypoint(`<name>Oak</name><cmt>${cmt}</cmt><desc>${desc}</desc>`);

  expect(waypoint.description).toBe(expectedText);
});

test('a Locus Map description becomes plain text', () => {
  const waypoint = readWaypoint(`<desc><![CDATA[<!-- desc_gen:start -->
    <font color="black"><table><tr><td>
    <!-- desc_user:start -->Ceps &amp; chanterelles<br />By the ditch<!-- desc_user:end -->
    </td></tr><tr><td><b>Altitude</b></td><td>61&#160;m</td></tr></table></font>
    <!-- desc_gen:end -->]]></desc>`);

  expect(waypoint.description).toBe('Ceps & chanterelles\nBy the ditch\nAltitude 61\u00a0m');
});

test('angle brackets in a plain description are kept', () => {
  expect(readWaypoint('<desc>caps &lt;a hand, &gt;20</desc>').description).toBe(
    'caps <a hand, >20'
  );
});

test.each(['1970-01-01T00:00:00Z', '0001-01-01T00:00:00'])(
  'the time %s counts as missing',
  (time) => {
    expect(readWaypoint(`<time>${time}</time>`).time).toBeNull();
  }
);
