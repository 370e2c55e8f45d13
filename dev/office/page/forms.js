import { createButton, createElement } from './components.js';

const TOAST_DURATION_MS = 6000;
const MAX_PHOTO_COUNT = 4;
const MAX_PHOTO_SIDE = 1600;

export const PHOTOS_FIELD = {
  name: 'photos',
  label: `Photos (up to ${MAX_PHOTO_COUNT})`,
  type: 'file',
  accept: 'image/*',
  multiple: true,
  required: false,
};

export function createUnitField(units) {
  return {
    name: 'unitId',
    label: 'Home',
    options: [['', 'Choose a home'], ...units.map((unit) => [unit.id, unit.label])],
  };
}

export function createAmountField(name, label, value) {
  return { name, label, value, type: 'number', min: 0.01, step: 0.01 };
}

let toastTimer;

/** Confirms a saved change and reloads the section. */
function reportSuccess(message) {
  const toast = document.getElementById('toast');
  toast.textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
  window.dispatchEvent(new Event('recordschange'));
}

/** Re-encodes a photo as base64 JPEG, which fits the media function's size limit and drops its location. */
async function encodePhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Error(`${file.name} is not an image.`);
  });
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = createElement('canvas', { width: bitmap.width * scale, height: bitmap.height * scale });
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}

/** Returns the control's value as the actions take it, or undefined when it is empty. */
function readControl(control) {
  if (control.value === '') return undefined;
  switch (control.type) {
    case 'number':
      return control.valueAsNumber;
    case 'datetime-local':
      return `${control.value}:00+07:00`;
    case 'file':
      if (control.files.length > MAX_PHOTO_COUNT) throw new Error(`Choose at most ${MAX_PHOTO_COUNT} photos.`);
      return Promise.all([...control.files].map(encodePhoto));
    default:
      return control.value;
  }
}

function createControl({ options, rows, value, ...properties }) {
  const control = createElement(
    options ? 'select' : rows ? 'textarea' : 'input',
    { required: true, ...(rows && { rows }), ...properties },
    options?.map(([optionValue, label]) => new Option(label, optionValue)),
  );
  if (value !== undefined && value !== null) control.value = value;
  return control;
}

/**
 * Creates a form. A field is `{ name, label, isHalfWidth, options, rows }` plus the properties of its control.
 * `submit` receives the values by name and resolves to the confirmation text; its error is shown in the form.
 */
export function createForm({ fields = [], description, submitLabel, submit, secondaryButton, onSuccess }) {
  const controls = [];
  const labels = fields.map(({ label, isHalfWidth, ...field }) => {
    controls.push(createControl(field));
    const caption = createElement('span', { className: 'caption' }, label);
    return createElement('label', { className: isHalfWidth ? 'half' : '' }, caption, controls.at(-1));
  });
  const errorNotice = createElement('p', { className: 'notice error', role: 'alert', hidden: true });
  const submitButton = createElement('button', { className: 'button primary' }, submitLabel);

  async function handleSubmit(event) {
    event.preventDefault();
    submitButton.disabled = true;
    errorNotice.hidden = true;
    try {
      const values = {};
      for (const control of controls) values[control.name] = await readControl(control);
      reportSuccess(await submit(values));
      onSuccess();
    } catch (error) {
      errorNotice.textContent = error.message;
      errorNotice.hidden = false;
    }
    submitButton.disabled = false;
  }

  return createElement(
    'form',
    { onsubmit: handleSubmit },
    description && createElement('p', {}, description),
    errorNotice,
    labels,
    createElement('div', { className: 'actions' }, secondaryButton, submitButton),
  );
}

/** Creates a button that opens a form in a dialog. The dialog is outside the section, so a reload keeps its input. */
export function createFormButton({ label, variant, title = label, submitLabel = label, ...form }) {
  function openDialog() {
    const closeDialog = () => dialog.close();
    const dialog = createElement(
      'dialog',
      { ariaLabel: title, onclose: () => dialog.remove() },
      createElement('h2', {}, title),
      createForm({
        ...form,
        submitLabel,
        secondaryButton: createButton('Cancel', closeDialog),
        onSuccess: closeDialog,
      }),
    );
    document.body.append(dialog);
    dialog.showModal();
  }
  return createButton(label, openDialog, variant);
}
