import { getMediaUrl } from './api.js';
import { formatEnumValue } from './format.js';

const STATUSES_BY_TONE = {
  success: ['approved', 'paid', 'collected', 'done', 'unused', 'on'],
  warning: ['submitted', 'pending', 'unpaid', 'waiting', 'inside', 'scheduled', 'in_progress', 'to_review'],
  error: ['rejected', 'overdue', 'declined', 'hidden', 'expired'],
};

/** Creates an element. String children become text nodes, never markup; falsy children are omitted. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.flat().filter(Boolean));
  return element;
}

export function createButton(label, onclick, variant = '') {
  return createElement('button', { type: 'button', className: `button ${variant}`, onclick }, label);
}

export function createChip(status) {
  const tone = Object.keys(STATUSES_BY_TONE).find((name) => STATUSES_BY_TONE[name].includes(status)) ?? '';
  return createElement('span', { className: `chip ${tone}` }, formatEnumValue(status));
}

export function createCaption(text) {
  return createElement('p', { className: 'caption' }, text);
}

export function createText(text) {
  return createElement('p', { className: 'text' }, text);
}

export function createMediaLink(key, content, className = '') {
  return createElement('a', { href: getMediaUrl(key), target: '_blank', className }, content);
}

export function createPhotos(photoKeys = []) {
  const links = photoKeys.map((key) =>
    createMediaLink(key, createElement('img', { src: getMediaUrl(key), alt: 'Photo' })),
  );
  return links.length > 0 && createElement('div', { className: 'photos' }, links);
}

function createActions(actions) {
  return createElement('div', { className: 'actions' }, actions);
}

export function createRow({ leading, title, status, caption, details = [], actions = [] }) {
  return createElement(
    'article',
    { className: 'row' },
    leading,
    createElement(
      'div',
      { className: 'row-text' },
      createElement('p', { className: 'text' }, createElement('strong', {}, title), status && createChip(status)),
      createCaption(caption),
      details,
    ),
    createActions(actions),
  );
}

export function createCard({ title, actions = [], rows, emptyText }) {
  return createElement(
    'section',
    { className: 'card', ariaLabel: title },
    createElement('header', {}, createElement('h2', {}, title), createActions(actions)),
    rows.length > 0 ? rows : createElement('p', { className: 'empty' }, emptyText),
  );
}
