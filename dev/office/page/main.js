import { fetchJson } from './api.js';
import { createElement } from './components.js';
import { renderBookings } from './sections/bookings.js';
import { renderChats } from './sections/chats.js';
import { renderHomes } from './sections/homes.js';
import { renderInvoices } from './sections/invoices.js';
import { renderMail } from './sections/mail.js';
import { renderModeration } from './sections/moderation.js';
import { renderNews } from './sections/news.js';
import { renderPackages } from './sections/packages.js';
import { renderPayments } from './sections/payments.js';
import { renderRepairs } from './sections/repairs.js';
import { renderSettings } from './sections/settings.js';
import { renderVehicles } from './sections/vehicles.js';

const POLL_INTERVAL_MS = 3000;

const SECTIONS = [
  { name: 'payments', title: 'Payment reports', render: renderPayments },
  { name: 'invoices', title: 'Invoices', render: renderInvoices },
  { name: 'packages', title: 'Packages', render: renderPackages },
  { name: 'vehicles', title: 'Visitor vehicles', render: renderVehicles },
  { name: 'bookings', title: 'Bookings', render: renderBookings },
  { name: 'repairs', title: 'Repairs', render: renderRepairs },
  { name: 'chats', title: 'Chats', render: renderChats },
  { name: 'moderation', title: 'Moderation', render: renderModeration },
  { name: 'news', title: 'News', render: renderNews },
  { name: 'homes', title: 'Homes and codes', render: renderHomes },
  { name: 'settings', title: 'Project settings', render: renderSettings },
  { name: 'mail', title: 'Mail', render: renderMail, path: '/mail' },
];

const projectSelect = document.getElementById('project');
const content = document.getElementById('content');
const loadError = document.getElementById('load-error');

let latestRequestNumber = 0;
let renderedState;

/** The location's hash is `#<section name>/<item id>`. */
function getRoute() {
  const [name, itemId] = location.hash.slice(1).split('/');
  return { section: SECTIONS.find((section) => section.name === name) ?? SECTIONS[0], itemId };
}

async function loadProjectId() {
  if (!projectSelect.value) {
    const projects = await fetchJson('/projects');
    projectSelect.replaceChildren(...projects.map((project) => new Option(project.name, project.id)));
  }
  if (!projectSelect.value) throw new Error('There is no project yet.');
  return projectSelect.value;
}

async function reloadSection() {
  const requestNumber = ++latestRequestNumber;
  const { section, itemId } = getRoute();
  try {
    const projectId = await loadProjectId();
    const view = await fetchJson(section.path ?? `/projects/${encodeURIComponent(projectId)}/${section.name}`);
    if (requestNumber !== latestRequestNumber) return;
    loadError.hidden = true;

    const state = JSON.stringify([location.hash, projectId, view]);
    if (state === renderedState) return;
    renderedState = state;
    // The chat composer is reused between renders, and loses focus when it is moved.
    const focusedElement = document.activeElement;
    content.replaceChildren(...section.render(view, { projectId, itemId }));
    focusedElement.focus();
  } catch (error) {
    loadError.textContent = error.message;
    loadError.hidden = false;
  }
}

function showRoute() {
  const { section } = getRoute();
  const links = SECTIONS.map(({ name, title }) =>
    createElement('a', { href: `#${name}`, ariaCurrent: name === section.name ? 'page' : null }, title),
  );
  document.getElementById('navigation').replaceChildren(...links);
  document.getElementById('title').textContent = section.title;
  // Another project's or section's buttons must not stay usable while this one loads.
  content.replaceChildren();
  renderedState = undefined;
  return reloadSection();
}

async function pollSection() {
  if (!document.hidden) await reloadSection();
  setTimeout(pollSection, POLL_INTERVAL_MS);
}

window.addEventListener('hashchange', showRoute);
window.addEventListener('recordschange', reloadSection);
projectSelect.addEventListener('change', showRoute);
showRoute().then(pollSection);
