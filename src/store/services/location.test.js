import { phone } from '../../../test/native';
import { createLocation } from './location';

const settle = () => jest.advanceTimersByTimeAsync(0);
beforeEach(() => jest.useFakeTimers());

async function watching() {
  const location = createLocation();
  const [onFix, onProblem] = [jest.fn(), jest.fn()];
  await location.requestPermission();
  return { onFix, onProblem, stop: location.watch(onFix, onProblem) };
}

test('a fix carries its accuracy and age, so that an approximate or cached one can be refused', async () => {
  const { onFix, stop } = await watching();
  await settle();
  phone.moveTo({ latitude: 1, longitude: 2, accuracyM: 3000, ageMs: 90_000 });
  phone.moveTo({ latitude: 1, longitude: 2, accuracyM: -1 });
  expect(onFix.mock.calls.flat()).toEqual([
    { latitude: 1, longitude: 2, accuracyM: 3000, ageMs: 90_000 },
    { latitude: 1, longitude: 2, accuracyM: null, ageMs: 0 },
  ]);
  stop();
  expect(phone.isLocating).toBe(false);
});

test.each([0, 1, 2, 3, 4])('a watch stopped %i steps into starting leaves the sensor off', async (steps) => {
  const { stop } = await watching();
  for (let step = 0; step < steps; step++) await Promise.resolve();
  stop();
  await settle();
  expect(phone.isLocating).toBe(false);
});

test('a denial is reported without a second prompt', async () => {
  phone.answers.location = 'denied';
  const { onProblem } = await watching();
  await settle();
  expect(onProblem.mock.calls).toEqual([['denied']]);
  expect(phone.calls).toEqual(['ask for location', 'check location']);
});

test('location switched off for the whole phone is reported', async () => {
  phone.locationServices = false;
  const { onProblem } = await watching();
  await settle();
  expect(onProblem.mock.calls).toEqual([['unavailable']]);
});
