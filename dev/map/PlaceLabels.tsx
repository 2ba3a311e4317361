import type {ReactElement} from 'react';
import {Text} from 'react-native';
import {listNeighbourhoods} from '../../server/places/majorCities';
import {listTowns} from '../../server/places/towns';
import {
  type Point,
  toMercator,
  toScreenPoint,
  type Viewport,
} from './projection';
import {ScreenAnchor} from './ScreenAnchor';

const MIN_NEIGHBOURHOOD_ZOOM = 9.5;
const LABEL_SPACING = {x: 120, y: 52};
const MARKER_SPACING = {x: 76, y: 32};
const VIEW_MARGIN = 60;

/** In order of priority: a label hides the later ones that it would overlap. */
const PLACES = [...listTowns(), ...listNeighbourhoods()]
  .sort((first, second) => second.population - first.population)
  .map((place, index) => ({
    id: index,
    name: place.name,
    isTown: place.name === place.city,
    mercator: toMercator(place),
  }));

type Label = (typeof PLACES)[number] & Point;

function isNearAny(point: Point, others: Point[], spacing: Point): boolean {
  return others.some(
    ({x, y}) =>
      Math.abs(x - point.x) < spacing.x && Math.abs(y - point.y) < spacing.y,
  );
}

function layOutLabels(viewport: Viewport, markerPoints: Point[]): Label[] {
  const center = {x: viewport.width / 2, y: viewport.height / 2};
  const viewRadius = {x: center.x + VIEW_MARGIN, y: center.y + VIEW_MARGIN};
  const labels: Label[] = [];
  for (const place of PLACES) {
    const point = toScreenPoint(viewport, place.mercator);
    if (
      (place.isTown || viewport.zoom >= MIN_NEIGHBOURHOOD_ZOOM) &&
      isNearAny(point, [center], viewRadius) &&
      !isNearAny(point, labels, LABEL_SPACING)
    ) {
      labels.push({...place, ...point});
    }
  }
  return labels.filter(
    label => !isNearAny(label, markerPoints, MARKER_SPACING),
  );
}

interface PlaceLabelsProps {
  viewport: Viewport;
  markerPoints: Point[];
}

export function PlaceLabels({
  viewport,
  markerPoints,
}: PlaceLabelsProps): ReactElement[] {
  return layOutLabels(viewport, markerPoints).map(label => (
    <ScreenAnchor key={label.id} point={label}>
      <Text
        allowFontScaling={false}
        className={`max-w-36 text-center text-soft ${label.isTown ? 'font-semibold text-[13px]' : 'font-medium text-[11px]'}`}>
        {label.name}
      </Text>
    </ScreenAnchor>
  ));
}
