/** @import { CastSummaryMessage } from '../../../../src/services/castMessage' */
import { createBlock, createElement, renderIcon, renderMetric } from './elements.js';

const HEADLINE_TOTAL_COUNT = 2;

/** @param {{ title: string, equipment: string }} workout */
export function renderHeader({ title, equipment }) {
  return createElement(
    'header',
    {},
    createElement('div', { class: 'badge', 'data-equipment': equipment }, renderIcon(equipment)),
    createElement('h1', {}, title),
    createBlock('brand', renderIcon('logo'), 'Homestretch'),
  );
}

export function renderIdle() {
  return createBlock(
    'screen idle',
    createBlock(
      'message',
      renderIcon('logo'),
      createElement('h1', {}, 'Ready when you are'),
      createElement('p', {}, 'Start a workout on your phone and it will show here.'),
    ),
  );
}

/** @param {CastSummaryMessage} message */
export function renderSummary(message) {
  const totals = message.totals.map(renderMetric);
  return createBlock(
    'screen summary',
    renderHeader(message),
    createElement('h2', {}, createBlock('badge', renderIcon('check')), 'Workout complete'),
    createBlock('card headline-totals', ...totals.slice(0, HEADLINE_TOTAL_COUNT)),
    createBlock('card metric-row', ...totals.slice(HEADLINE_TOTAL_COUNT)),
  );
}

/**
 * @param {string} iconName
 * @param {string} title
 * @param {string} text
 */
export function renderOverlay(iconName, title, text) {
  return createElement(
    'div',
    { class: 'overlay', role: 'status' },
    createBlock(
      'card message',
      createBlock('badge', renderIcon(iconName)),
      createElement('h2', {}, title),
      createElement('p', {}, text),
    ),
  );
}
