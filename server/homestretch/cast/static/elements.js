/** @import { CastMetric } from '../../../../src/services/castMessage' */

/** @typedef {Element | string | false | null | undefined} Child */

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const SHARED_ICONS_URL = '/admin/static/icons.svg';

/**
 * @template {Element} T
 * @param {T} element
 * @param {Record<string, string>} attributes
 * @param {Child[]} children A string becomes a text node, never markup.
 * @returns {T}
 */
function populateElement(element, attributes, children) {
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  children.forEach((child) => child && element.append(child));
  return element;
}

/**
 * @param {string} tagName
 * @param {Record<string, string>} attributes
 * @param {...Child} children
 */
export function createElement(tagName, attributes, ...children) {
  return populateElement(document.createElement(tagName), attributes, children);
}

/**
 * @param {string} tagName
 * @param {Record<string, string>} attributes
 * @param {...Child} children
 */
export function createSvgElement(tagName, attributes, ...children) {
  return populateElement(document.createElementNS(SVG_NAMESPACE, tagName), attributes, children);
}

/**
 * @param {string} className
 * @param {...Child} children
 */
export function createBlock(className, ...children) {
  return createElement('div', { class: className }, ...children);
}

/** @param {string} name The id of a symbol in the shared icon file. */
export function renderIcon(name) {
  const symbol = createSvgElement('use', { href: `${SHARED_ICONS_URL}#${name}` });
  return createSvgElement('svg', { class: 'icon', 'aria-hidden': 'true' }, symbol);
}

/** @param {CastMetric} metric */
export function renderMetric({ label, value, unit, tone, caption }) {
  const accessibleName = `${label}: ${unit ? `${value} ${unit}` : value}`;
  return createElement(
    'div',
    { class: 'metric', role: 'group', 'aria-label': accessibleName },
    createBlock('label', label),
    createElement(
      'div',
      { class: 'number', 'data-tone': tone },
      value,
      unit && createElement('span', { class: 'unit' }, unit),
    ),
    caption && createElement('div', { class: 'caption', 'data-tone': caption.tone }, caption.text),
  );
}
