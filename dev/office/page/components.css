.card {
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.card > header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 14px 20px;
}
.card > header h2 {
  flex: 1 1 auto;
}
.row-text {
  flex: 1 1 220px;
  min-width: 0;
}
.row,
.card > .empty {
  border-top: 1px solid var(--hairline);
}
.empty {
  padding: 28px 20px;
  color: var(--muted);
  text-align: center;
}
.text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.caption {
  color: var(--muted);
  font-size: 13px;
  line-height: 20px;
}
.actions,
.photos {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions:empty {
  display: none;
}
.photos img {
  display: block;
  width: 64px;
  height: 64px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  object-fit: cover;
  object-position: top;
}
.message .photos img {
  width: 120px;
  height: 120px;
  margin-top: 6px;
}
.slip {
  display: block;
  height: 300px;
  max-width: 100%;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  object-fit: contain;
}

.chip,
.notice {
  background: var(--track);
  color: var(--muted);
}
.chip {
  margin-left: 8px;
  padding: 2px 10px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  margin-top: 8px;
  padding: 10px 14px;
  border-radius: 12px;
  white-space: pre-line;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.error {
  background: var(--error-tint);
  color: var(--error);
}

.button,
::file-selector-button {
  padding: 8px 18px;
  border: 0;
  border-radius: 99px;
  background: var(--tint);
  color: var(--link);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
::file-selector-button {
  margin-right: 12px;
}
.button.primary {
  background: var(--primary);
  color: #fff;
}
.button.danger {
  background: var(--error-tint);
  color: var(--error);
}
.button:hover {
  filter: brightness(0.95);
}
.button:disabled {
  opacity: 0.5;
  cursor: progress;
}

input,
select,
textarea {
  width: 100%;
  color: var(--text);
  font: inherit;
}
input:where(:not([type='file'])),
select,
textarea {
  min-height: 42px;
  padding: 8px 12px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--card);
}
select {
  padding-right: 36px;
  background: var(--card) url('chevron.svg') no-repeat right 12px center;
  appearance: none;
}
textarea {
  display: block;
  resize: vertical;
}

form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: end;
  gap: 12px;
}
form > * {
  grid-column: span 2;
}
form > .half {
  grid-column: span 1;
}
form > .actions {
  justify-content: end;
}
@media (width < 560px) {
  dialog form > .half:has([type='month'], [type^='date']) {
    grid-column: span 2;
  }
}
dialog form > .actions {
  margin-top: 8px;
}
.conversation form > .actions {
  grid-column: span 1;
}

dialog {
  width: 520px;
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: inherit;
}
dialog h2 {
  margin-bottom: 12px;
  font-size: 20px;
}
dialog::backdrop {
  background: #0d132080;
}

.toast {
  position: fixed;
  right: 24px;
  bottom: 24px;
  margin-left: 24px;
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--text);
  color: #fff;
  pointer-events: none;
}
.toast:empty {
  visibility: hidden;
}
