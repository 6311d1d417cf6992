/** @import { CastGuidance, CastMetric, CastWorkoutMessage } from '../../../../src/services/castMessage' */
import { renderProfile, renderTargetProgress, renderTrend } from './charts.js';
import { createBlock, createElement, renderMetric } from './elements.js';
import { renderHeader } from './screens.js';

/** @param {CastGuidance} guidance */
function renderGuidance({ title, subtitle, countdown, detail, isComplete }) {
  return createBlock(
    'guidance',
    createBlock(
      'guidance-text',
      createElement('h2', { 'data-tone': isComplete ? 'success' : 'text' }, title),
      subtitle && createBlock('subtitle', subtitle),
      detail && createBlock('detail', detail),
    ),
    countdown && createElement('div', { class: 'number countdown', role: 'timer' }, countdown),
  );
}

/** @param {CastMetric} metric */
function renderTile(metric) {
  const { tone, trend } = metric;
  return createBlock('card tile', renderMetric(metric), trend && renderTrend(trend, tone));
}

/**
 * Over a video, the metrics share one bar at the bottom.
 *
 * @param {CastWorkoutMessage} message
 * @param {boolean} hasVideo
 */
export function renderWorkout(message, hasVideo) {
  const { elapsedSec, elapsedText, guidance, segments, targetProgress } = message;
  const { primaryMetrics, secondaryMetrics } = message;
  const rowMetrics = hasVideo ? [...primaryMetrics, ...secondaryMetrics] : secondaryMetrics;
  return createBlock(
    `screen workout ${hasVideo ? 'with-video' : 'without-video'}`,
    renderHeader(message),
    createBlock(
      'status',
      renderMetric({ label: 'Time', value: elapsedText, tone: 'text' }),
      guidance && renderGuidance(guidance),
    ),
    segments.length > 0 && renderProfile(segments, elapsedSec),
    targetProgress !== null && renderTargetProgress(targetProgress),
    !hasVideo && createBlock('tiles', ...primaryMetrics.map(renderTile)),
    createBlock('card metric-row', ...rowMetrics.map(renderMetric)),
  );
}
