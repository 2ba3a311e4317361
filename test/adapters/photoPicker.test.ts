import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../../src/platform/native/photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const launchPicker = jest.mocked(launchImageLibrary);

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission' as const}, 'denied'],
  [{errorCode: 'others' as const}, 'failed'],
  [{assets: [{fileName: 'unreadable.jpg'}]}, 'failed'],
])('reports the response %j as %s', async (response, status) => {
  launchPicker.mockResolvedValue(response);

  expect(await photoPicker.pickPhotos(8)).toEqual({status});
});

test('returns at most maxCount photos when the picker ignores its limit', async () => {
  launchPicker.mockResolvedValue({
    assets: [{uri: 'file:///1.jpg', fileSize: 100}, {uri: 'file:///2.jpg'}],
  });

  expect(await photoPicker.pickPhotos(1)).toMatchObject({
    status: 'picked',
    photos: [{previewUri: 'file:///1.jpg', byteCount: 100}],
  });
});
