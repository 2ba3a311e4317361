import {parsePitchRun} from '../../domain/rules/selection';
import {toggleSlot} from '../../src/screens/owner/OwnerCalendarScreen/utils/selection';
import {buildRange} from '../support/serverActions';

function buildRun(from: string, to: string, pitchId = 'north') {
  return parsePitchRun({...buildRange(from, to), pitchId});
}

test('the second slot pressed selects the range between the two', () => {
  expect(
    toggleSlot(buildRun('20:00', '20:30'), buildRun('19:00', '19:30'), []),
  ).toEqual(buildRun('19:00', '20:30'));
});

test('a range never includes taken time', () => {
  const slot = buildRun('21:00', '21:30');
  expect(
    toggleSlot(buildRun('19:00', '19:30'), slot, [buildRun('20:00', '21:00')]),
  ).toEqual(slot);
});

test('a slot on another pitch starts a new selection', () => {
  const slot = buildRun('19:30', '20:00', 'south');
  expect(toggleSlot(buildRun('19:00', '19:30'), slot, [])).toEqual(slot);
});

test('a slot apart from a range starts a new selection', () => {
  const slot = buildRun('22:00', '22:30');
  expect(toggleSlot(buildRun('19:00', '20:00'), slot, [])).toEqual(slot);
});

test('pressing the only selected slot clears the selection', () => {
  const slot = buildRun('19:00', '19:30');
  expect(toggleSlot(slot, slot, [])).toBeNull();
});
