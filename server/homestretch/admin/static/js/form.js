// Behaviour that the class, plan and manual forms share.
import { enablePreview } from './preview.js';
import { enableRowList } from './row-list.js';

const form = document.querySelector('form.editor');
let isSubmitting = false;

form.addEventListener('input', () => {
  form.toggleAttribute('data-unsaved', true);
  isSubmitting = false;
});

window.addEventListener('pageshow', () => {
  isSubmitting = false;
});

window.addEventListener('submit', (event) => {
  if (event.target !== form || event.defaultPrevented) return;
  // A double click would send the same revision twice, and the second save would be refused.
  if (isSubmitting) event.preventDefault();
  isSubmitting = true;
});

window.addEventListener('beforeunload', (event) => {
  if (form.hasAttribute('data-unsaved') && !isSubmitting) event.preventDefault();
});

form.querySelectorAll('[data-row-list]').forEach(enableRowList);
enablePreview(form);
form.querySelector('[aria-invalid], .error:not(:empty)')?.focus();
