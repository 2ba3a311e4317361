import '@rnmapbox/maps/setup-jest';
import {MapView, PointAnnotation} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {Feature} from 'geojson';
import {NativeModules} from 'react-native';
import '../../src/constants/i18n';
import {createMaps} from '../../src/platform/native/maps';
import {ClusterMap} from '../../src/platform/native/maps/ClusterMap';
import {DraggablePinMap} from '../../src/platform/native/maps/DraggablePinMap';

const center = {lat: 12.93, lng: 77.62};
const pin = {
  ...center,
  id: 'turf-1',
  label: '₹1,200',
  accessibilityLabel: 'Arena',
};
const onPinPress = jest.fn();
const onBoundsChange = jest.fn();

function buildFeature(properties: object): Feature {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [77.7, 13]},
    properties,
  };
}

async function renderIdleMap(features: Feature[]): Promise<void> {
  jest
    .spyOn(MapView.prototype, 'queryRenderedFeaturesInRect')
    .mockResolvedValue({type: 'FeatureCollection', features});
  render(
    <ClusterMap
      center={center}
      zoom={11}
      pins={[pin]}
      selectedPinId={null}
      isDark={false}
      onPinPress={onPinPress}
      onBoundsChange={onBoundsChange}
    />,
  );
  layOutMap();
  await act(() =>
    screen
      .UNSAFE_getByType(MapView)
      .props.onMapIdle({properties: {bounds: {ne: [78, 13], sw: [77, 12]}}}),
  );
}

/** MapView mounts its children after its first layout. */
function layOutMap(): void {
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('has no maps when the token is %j', token => {
  expect(createMaps(token)).toBeNull();
  expect(NativeModules.RNMBXModule.setAccessToken).not.toHaveBeenCalled();
});

test('sets the token before a map can mount', () => {
  expect(createMaps('pk.test')).toEqual({ClusterMap, DraggablePinMap});
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith(
    'pk.test',
  );
});

test('reports the visible bounds', async () => {
  await renderIdleMap([]);

  expect(onBoundsChange).toHaveBeenCalledWith({
    north: 13,
    south: 12,
    east: 78,
    west: 77,
  });
});

test('reports a press on a pin', async () => {
  await renderIdleMap([buildFeature({pinId: pin.id})]);

  fireEvent.press(screen.getByRole('button', {name: 'Arena'}));

  expect(onPinPress).toHaveBeenCalledWith(pin.id);
});

test('draws a cluster that spans two tiles once', async () => {
  const cluster = buildFeature({cluster: true, cluster_id: 7, point_count: 4});

  await renderIdleMap([cluster, cluster]);

  expect(screen.getAllByRole('button', {name: /^4 turfs/})).toHaveLength(1);
});

test('draws no marker for a feature whose pin has been removed', async () => {
  await renderIdleMap([buildFeature({pinId: 'removed'})]);

  expect(screen.queryByRole('button')).toBeNull();
});

test('reports where a dragged pin is released', () => {
  const onPositionChange = jest.fn();
  render(
    <DraggablePinMap
      position={center}
      isDark={false}
      accessibilityLabel="Turf position"
      onPositionChange={onPositionChange}
    />,
  );
  layOutMap();

  fireEvent(
    screen.UNSAFE_getByType(PointAnnotation),
    'dragEnd',
    buildFeature({}),
  );

  expect(onPositionChange).toHaveBeenCalledWith({lat: 13, lng: 77.7});
});
