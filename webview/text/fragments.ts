import type { TextItem } from 'pdfjs-dist/types/src/display/api';

/** A run of text in reading coordinates: x grows along the line, and y grows toward the next line. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  /** The position in the page's drawing order. */
  index: number;
  /** True when the file has a space between the previous fragment in drawing order and this one. */
  followsSpace: boolean;
}

// Coarse enough to put the skewed lines of a scan in one group.
const ANGLE_STEP_DEGREES = 15;
// A smaller size is the unit of a bitmap font, not the height of its letters.
const MIN_FONT_SIZE = 1.5;
// pdf.js reads the wide tracking of a heading as spaces.
const LETTER_SPACED_WORD = /^(?:[\p{Lu}\p{Ll}] ){3,}[\p{Lu}\p{Ll}] ?[.:]?$/u;

/** Converts a point of the page to the reading coordinates of text at `angleDegrees`. */
export function rotatePoint(pageX: number, pageY: number, angleDegrees: number): { x: number; y: number } {
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  return { x: pageX * cosine + pageY * sine, y: pageX * sine - pageY * cosine };
}

function getAngleDegrees({ transform, dir }: TextItem): number {
  // Vertical writing reads like horizontal text turned clockwise.
  const angleDegrees = (Math.atan2(transform[1], transform[0]) * 180) / Math.PI - (dir === 'ttb' ? 90 : 0);
  return (Math.round(angleDegrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES + 360) % 360;
}

/** Groups a page's text by its angle in degrees, in drawing order. */
export function createFragments(items: readonly TextItem[]): Map<number, Fragment[]> {
  const fragmentsByAngle = new Map<number, Fragment[]>();
  let followsSpace = false;
  let index = 0;
  for (const item of items) {
    const text = item.str.trim();
    if (text === '') {
      followsSpace ||= item.str !== '';
      continue;
    }
    const angleDegrees = getAngleDegrees(item);
    const { x, y } = rotatePoint(item.transform[4], item.transform[5], angleDegrees);
    const length = item.dir === 'ttb' ? item.height : item.width;
    const declaredSize = Math.hypot(item.transform[2], item.transform[3]);
    const fragments = fragmentsByAngle.get(angleDegrees) ?? [];
    fragmentsByAngle.set(angleDegrees, fragments);
    fragments.push({
      text: LETTER_SPACED_WORD.test(text) ? text.replaceAll(' ', '') : text,
      left: x,
      right: x + length,
      baseline: y,
      fontSize: declaredSize < MIN_FONT_SIZE ? (2 * length) / text.length : declaredSize,
      index: index++,
      followsSpace: followsSpace || !item.str.startsWith(text),
    });
    followsSpace = !item.str.endsWith(text);
  }
  return fragmentsByAngle;
}
