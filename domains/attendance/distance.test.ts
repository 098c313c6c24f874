import { measureNearestCampus } from './distance';

const POSITION = { lat: 21, lng: 105 };
const NEAR_CAMPUS = { name: 'Annex', lat: 21.001, lng: 105, radiusM: 50 };
const FAR_CAMPUS = { name: 'Main', lat: 21.003, lng: 105 };

test.each([
  [400, { campusName: 'Main', distanceM: 334, isInside: true }],
  [200, { campusName: 'Annex', distanceM: 111, isInside: false }],
])('outside the nearest campus, a farther one with radiusM %i gives %j', (radiusM, expected) => {
  expect(measureNearestCampus(POSITION, [{ ...FAR_CAMPUS, radiusM }, NEAR_CAMPUS])).toMatchObject(
    expected,
  );
});
