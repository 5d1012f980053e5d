import { describeNearestGeofence } from './describeLocation';

test.each([
  ['Home', true, 'At home'],
  ['casa', true, 'At home'],
  ['Home', false, '0.3 mi from home'],
  ["St Mary's", true, "At St Mary's"],
  ["St Mary's", false, "0.3 mi from St Mary's"],
  ['$t(common.save)', true, 'At $t(common.save)'],
])('name=%s, inside=%s is described as "%s"', (name, inside, expectedText) => {
  expect(describeNearestGeofence({ name, inside, distanceM: 504 })).toBe(expectedText);
});
