import {Linking, Platform} from 'react-native';
import type {Coordinates} from '../../domain/rules/geo';

interface Destination extends Coordinates {
  name: string;
}

/** Resolves to `false` when no installed app handles `url`. */
export async function openExternalUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

function buildDirectionsUrl({lat, lng, name}: Destination): string {
  switch (Platform.OS) {
    case 'android': {
      // Parentheses delimit the label of a geo: URI, and encodeURIComponent keeps them.
      const label = encodeURIComponent(name.replace(/[()]/g, ''));
      return `geo:0,0?q=${lat},${lng}(${label})`;
    }
    case 'ios':
      return `https://maps.apple.com/?daddr=${lat},${lng}`;
    default:
      return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  }
}

/** Resolves to `false` when the device has no map app. */
export function openDirections(destination: Destination): Promise<boolean> {
  return openExternalUrl(buildDirectionsUrl(destination));
}

/** Resolves to `false` when the device has no dialler. */
export function openPhoneCall(phone: string): Promise<boolean> {
  return openExternalUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
