/// <reference types="nativewind/types" />

declare module '*.css';

// The package's index bundles every icon, so each one is imported from its own file.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const glyph: Icon;
  export default glyph;
}

declare module '*.png' {
  import type {ImageSourcePropType} from 'react-native';

  const source: ImageSourcePropType;
  export default source;
}
