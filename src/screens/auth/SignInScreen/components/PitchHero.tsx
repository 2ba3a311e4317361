import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect, Text} from 'react-native-svg';
import {FONT_FAMILIES} from '../../../../constants/theme';
import {useTheme} from '../../../../utils/hooks/Theme/useTheme';

/** Below this height, as with the keyboard open, the drawing is left out. */
const MIN_HEIGHT = 120;

const PITCH_PATH =
  'M70 96h210q6 0 9 5l57 106q5 11-7 11H11q-12 0-7-11l57-106q3-5 9-5z';
const STRIPES_PATH =
  'M91 96h28L86 218H42zM147 96h28v122h-44zM203 96h28l33 122h-45zM259 96h21q6 0 9 5l57 106q5 11-7 11h-31z';
const MARKINGS_PATH =
  'M74 104h202l53 103H21zM175 104v103M64 123h40l-19 56H35M286 123h-40l19 56h50';
const GOALS_PATH = 'M57 137v-22l-14 23v26M293 137v-22l14 23v26';
const NETS_PATH =
  'M57 115l-12 4-4 18-16 27 5-21 13-5M293 115l12 4 4 18 16 27-5-21-13-5';

const PLAYERS = [
  {x: 118, y: 124, scale: 0.8, team: 'onLime'},
  {x: 228, y: 120, scale: 0.8, team: 'white'},
  {x: 272, y: 154, scale: 0.95, team: 'white'},
  {x: 74, y: 156, scale: 0.95, team: 'onLime'},
  {x: 136, y: 188, scale: 1.15, team: 'onLime'},
  {x: 224, y: 192, scale: 1.15, team: 'white'},
] as const;

function PitchDrawing(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 20 350 210">
      <G transform="translate(0 9)">
        <Path d={PITCH_PATH} fill={colors.lime} />
        <Path d={PITCH_PATH} fill={colors.night} fillOpacity={0.35} />
      </G>
      <Path d={PITCH_PATH} fill={colors.lime} />
      <Path d={STRIPES_PATH} fill={colors.night} fillOpacity={0.06} />
      <G
        fill="none"
        stroke={colors.onLime}
        strokeOpacity={0.45}
        strokeWidth={1.5}
        strokeLinejoin="round">
        <Path d={MARKINGS_PATH} />
        <Ellipse cx={175} cy={150} rx={36} ry={17} />
      </G>
      <Path d={NETS_PATH} fill={colors.ink} fillOpacity={0.15} />
      <Path
        d={GOALS_PATH}
        fill="none"
        stroke={colors.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {PLAYERS.map(({x, y, scale, team}) => (
        <G
          key={x}
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill={colors[team]}>
          <Ellipse rx={8} ry={2.5} fill={colors.night} fillOpacity={0.2} />
          <Rect x={-4.5} y={-15} width={9} height={15} rx={4.5} />
          <Circle cy={-20} r={3.8} />
        </G>
      ))}
      <Circle
        cx={152}
        cy={186}
        r={3.5}
        fill={colors.white}
        stroke={colors.onLime}
      />
      <Ellipse cx={175} cy={150} rx={5} ry={2.5} fill={colors.onLime} />
      <Path
        d="M112 30h126a21 21 0 0 1 0 42h-54l-9 10-9-10h-54a21 21 0 0 1 0-42z"
        fill={colors.ink}
      />
      <Circle cx={113} cy={51} r={13} fill={colors.lime} />
      <Path
        d="m107.5 51.5 4 4 7-8"
        fill="none"
        stroke={colors.onLime}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text
        x={188}
        y={55.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={13}
        fill={colors.onInk}>
        {t('account.signIn.heroSlot')}
      </Text>
    </Svg>
  );
}

/** A floodlit pitch that fills the height which the form leaves free. */
export function PitchHero(): ReactElement {
  const [isTallEnough, setHasRoom] = useState(false);
  return (
    <View
      aria-hidden
      className="grow"
      onLayout={event =>
        setHasRoom(event.nativeEvent.layout.height >= MIN_HEIGHT)
      }>
      <View className="absolute inset-0 pb-4">
        {isTallEnough && <PitchDrawing />}
      </View>
    </View>
  );
}
