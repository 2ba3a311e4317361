const {FONT_FAMILIES, LAYOUT, PALETTES} = require('./src/constants/theme');

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

/** `#C6EA5A` to `198 234 90`, the form that opacity modifiers such as `bg-lime/20` need. */
const toRgbChannels = hex =>
  hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');

const createColorVariables = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--color-${toKebabCase(name)}`,
      toRgbChannels(hex),
    ]),
  );

const colors = Object.fromEntries(
  Object.keys(PALETTES.light)
    .map(toKebabCase)
    .map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** Even when unused, these add custom properties to every element, which slows style resolution. */
const CUSTOM_PROPERTY_PLUGINS = [
  'backdropFilter',
  'backgroundOpacity',
  'borderOpacity',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'textOpacity',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // `font-bold` and the like select a font family instead.
    fontWeight: false,
    ...Object.fromEntries(CUSTOM_PROPERTY_PLUGINS.map(name => [name, false])),
  },
  theme: {
    colors: {...colors, transparent: 'transparent'},
    extend: {
      fontFamily: FONT_FAMILIES,
      spacing: {gutter: `${LAYOUT.gutter}px`},
      maxWidth: {column: `${LAYOUT.columnWidth}px`},
      borderRadius: {card: `${LAYOUT.cardRadius}px`},
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '.dark:root': createColorVariables(PALETTES.dark),
      }),
  ],
};
