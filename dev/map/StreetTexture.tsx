import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getWorldSize, toScreenPoint, type Viewport} from './projection';
import {buildCellPaths, type Cell, CELL_MARGIN, CELL_SIZE} from './streetPaths';

const DRAWING_SIZE = CELL_SIZE + 2 * CELL_MARGIN;
const VIEW_BOX = `${-CELL_MARGIN} ${-CELL_MARGIN} ${DRAWING_SIZE} ${DRAWING_SIZE}`;
/** Below this level the view spans several towns, and city blocks are out of scale. */
const MIN_STREET_LEVEL = 9;

const TERRAIN_COLORS = {
  light: {
    land: '#E9EDE4',
    street: '#F6F8F3',
    mainRoad: '#FFFFFF',
    park: '#D3E7C0',
    lake: '#C3DDEA',
  },
  dark: {
    land: '#181D19',
    street: '#222923',
    mainRoad: '#323B33',
    park: '#1C2E1F',
    lake: '#182B35',
  },
};

type TerrainColors = typeof TERRAIN_COLORS.light;

interface CellDrawingProps extends Cell {
  colors: TerrainColors;
  hasStreets: boolean;
}

const CellDrawing = memo(({colors, hasStreets, ...cell}: CellDrawingProps) => {
  const paths = buildCellPaths(cell);
  return (
    <Svg
      width={DRAWING_SIZE}
      height={DRAWING_SIZE}
      viewBox={VIEW_BOX}
      fill="none"
      strokeLinejoin="round">
      {hasStreets && (
        <>
          <Path d={paths.parks} fill={colors.park} />
          <Path d={paths.streets} stroke={colors.street} strokeWidth={1.6} />
          <Path
            d={paths.lake}
            fill={colors.lake}
            stroke={colors.park}
            strokeWidth={5}
          />
        </>
      )}
      <Path
        d={paths.mainRoads}
        stroke={colors.mainRoad}
        strokeWidth={hasStreets ? 5 : 1.5}
      />
    </Svg>
  );
});

/** The indexes of the cells that cover `length` pixels around `centerIndex`. */
function listCellIndexes(centerIndex: number, length: number): number[] {
  const radius = (length / 2 + CELL_MARGIN) / CELL_SIZE;
  const firstIndex = Math.floor(centerIndex - radius);
  const count = Math.ceil(centerIndex + radius) - firstIndex;
  return Array.from({length: count}, (_, offset) => firstIndex + offset);
}

interface StreetTextureProps {
  viewport: Viewport;
  isDark: boolean;
}

export function StreetTexture({
  viewport,
  isDark,
}: StreetTextureProps): ReactElement {
  const colors = TERRAIN_COLORS[isDark ? 'dark' : 'light'];
  const level = Math.round(viewport.zoom);
  const scale = 2 ** (viewport.zoom - level);
  const cellsPerSide = getWorldSize(level) / CELL_SIZE;
  const columns = listCellIndexes(
    viewport.x * cellsPerSide,
    viewport.width / scale,
  );
  const rows = listCellIndexes(
    viewport.y * cellsPerSide,
    viewport.height / scale,
  );

  function renderCell(cell: Cell): ReactElement {
    const center = toScreenPoint(viewport, {
      x: (cell.column + 0.5) / cellsPerSide,
      y: (cell.row + 0.5) / cellsPerSide,
    });
    const transform = [
      {translateX: center.x - DRAWING_SIZE / 2},
      {translateY: center.y - DRAWING_SIZE / 2},
      {scale},
    ];
    return (
      <View
        key={`${cell.column}/${cell.row}`}
        className="absolute"
        style={{transform}}>
        <CellDrawing
          {...cell}
          colors={colors}
          hasStreets={level >= MIN_STREET_LEVEL}
        />
      </View>
    );
  }

  return (
    <View className="absolute inset-0" style={{backgroundColor: colors.land}}>
      {rows.flatMap(row => columns.map(column => renderCell({column, row})))}
    </View>
  );
}
