import { formatCampusPoint, parseCampusPoint } from './campusPoint';

test.each([
  '21.0045, 105.8435',
  ' (21.0045 105.8435) ',
  '21,0045, 105,8435',
  '21,0045;105,8435',
  '21,0045,105,8435',
  '21.00450° N, 105.84350° E',
  `21°00'16.2"N 105°50'36.6"E`,
  'https://www.google.com/maps/@21.0045,105.8435,17z',
  'https://www.google.com/maps/place/HUST/@21.1,105.9,17z/data=!3m1!3d21.0045!4d105.8435',
  'https://www.google.com/maps/search/?api=1&query=21.0045%2C105.8435',
  'https://maps.apple.com/?ll=21.0045,105.8435&q=Campus',
  'https://www.openstreetmap.org/#map=17/21.0045/105.8435',
  'geo:21.0045,105.8435',
])('%s is parsed', (text) => {
  expect(parseCampusPoint(text)).toEqual({ lat: 21.0045, lng: 105.8435 });
});

test.each(['-34.6, -58.38', '34.6 S 58.38 W'])('%s is south and west', (text) => {
  expect(parseCampusPoint(text)).toEqual({ lat: -34.6, lng: -58.38 });
});

test.each(['', '21,0045', '105.8435, 21.0045', '1 Đại Cồ Việt', 'https://maps.app.goo.gl/a1B2'])(
  '"%s" is refused',
  (text) => {
    expect(parseCampusPoint(text)).toBeNull();
  },
);

test('a formatted point with whole degrees parses again', () => {
  const point = { lat: 21, lng: -105.5 };
  expect(parseCampusPoint(formatCampusPoint(point))).toEqual(point);
});
