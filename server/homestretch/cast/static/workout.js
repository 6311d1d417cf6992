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
 * Over a video, the text is on opaque cards at the edges, so that any picture leaves it legible.
 *
 * @param {CastWorkoutMessage} message
 * @param {boolean} hasVideo
 */
export function renderWorkout(message, hasVideo) {
  const { primaryMetrics, secondaryMetrics, segments, targetProgress } = message;
  const header = renderHeader(message);
  const clock = renderMetric({ label: 'Time', value: message.elapsedText, tone: 'text' });
  const guidance = message.guidance && renderGuidance(message.guidance);
  const profile = segments.length > 0 && renderProfile(segments, message.elapsedSec);

  if (hasVideo) {
    const metrics = [...primaryMetrics, ...secondaryMetrics].map(renderMetric);
    return createBlock(
      'screen with-video',
      createBlock('status', createBlock('card', header, clock), createBlock('card', guidance)),
      createBlock('card', profile, createBlock('metric-row', ...metrics)),
    );
  }
  return createBlock(
    'screen without-video',
    header,
    createBlock('status', clock, guidance),
    profile,
    targetProgress !== null && renderTargetProgress(targetProgress),
    createBlock('tiles', ...primaryMetrics.map(renderTile)),
    createBlock('card metric-row', ...secondaryMetrics.map(renderMetric)),
  );
}
