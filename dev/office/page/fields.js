import { createElement } from './components.js';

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
export function readControl(control) {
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

export function createControl({ options, rows, value, ...properties }) {
  const control = createElement(
    options ? 'select' : rows ? 'textarea' : 'input',
    { required: true, ...(rows && { rows }), ...properties },
    options?.map(([optionValue, label]) => new Option(label, optionValue)),
  );
  if (value !== undefined && value !== null) control.value = value;
  return control;
}
