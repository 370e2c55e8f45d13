import { createButton, createElement } from './components.js';
import { createControl, readControl } from './fields.js';
import { showToast } from './toast.js';

/**
 * Creates a form. A field is `{ name, label, isHalfWidth, options, rows }` plus the properties of its control.
 * `onSubmit` receives the values by name and resolves to the confirmation text; its error is shown in the form.
 */
export function createForm({ fields = [], description, submitLabel, onSubmit, secondaryButton, onSuccess }) {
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
      showToast(await onSubmit(values));
      window.dispatchEvent(new Event('recordschange'));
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
