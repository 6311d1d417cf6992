/** @import { CastWorkoutMessage } from '../../../../src/services/castMessage' */
import { createBlock, createElement, createSvgElement } from './elements.js';

const TREND_WIDTH = 59;
const TREND_HEIGHT = 100;
/** Keeps a steady effort from looking like intervals. */
const MIN_TREND_RANGE_FRACTION = 0.4;

/** @param {number} fraction Clamped to 0–1. */
function renderFill(fraction) {
  const widthPct = 100 * Math.min(Math.max(fraction, 0), 1);
  return createElement('div', { class: 'fill', style: `width: ${widthPct}%` });
}

/** @param {number} progress */
export function renderTargetProgress(progress) {
  return createBlock(`target-progress${progress >= 1 ? ' complete' : ''}`, renderFill(progress));
}

/**
 * One bar per segment, as wide as its duration and as high as its intensity.
 *
 * @param {CastWorkoutMessage['segments']} segments
 * @param {number} elapsedSec
 */
export function renderProfile(segments, elapsedSec) {
  let startSec = 0;
  const bars = segments.map(({ durationSec, intensity }) => {
    const progress = (elapsedSec - startSec) / durationSec;
    startSec += durationSec;
    const attributes = {
      class: progress >= 0 && progress < 1 ? 'bar current' : 'bar',
      style: `flex-grow: ${durationSec}; --intensity: ${intensity}`,
    };
    return createElement('div', attributes, renderFill(progress));
  });
  const style = `--bar-count: ${bars.length}`;
  return createElement('div', { class: 'profile', style }, ...bars);
}

/**
 * @param {(number | null)[]} values One per second; the latest is drawn at the right edge.
 * @param {string} tone
 */
export function renderTrend(values, tone) {
  const numbers = values.filter((value) => value !== null);
  const max = Math.max(...numbers);
  const min = Math.min(...numbers);
  const range = Math.max(max - min, max * MIN_TREND_RANGE_FRACTION, 1);

  const lines = values.map((value, index) => {
    if (value === null) return '';
    const x = TREND_WIDTH - (values.length - 1 - index);
    const y = TREND_HEIGHT * (0.5 - (value - (min + max) / 2) / range);
    return `${typeof values[index - 1] === 'number' ? 'L' : 'M'}${x} ${y.toFixed(1)}`;
  });
  // The round cap of an empty line stays a circle when the chart is stretched.
  const latestLine = lines[lines.length - 1];
  const endDot =
    latestLine && createSvgElement('path', { class: 'end-dot', d: `M${latestLine.slice(1)}h0` });
  return createSvgElement(
    'svg',
    {
      class: 'trend',
      'data-tone': tone,
      viewBox: `0 0 ${TREND_WIDTH} ${TREND_HEIGHT}`,
      preserveAspectRatio: 'none',
    },
    createSvgElement('path', { d: lines.join('') }),
    endDot,
  );
}
