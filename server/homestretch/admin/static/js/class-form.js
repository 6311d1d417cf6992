import { enableVideoUpload } from './video-upload.js';

const form = document.querySelector('form.editor');

/** The targets of the other kind of equipment are hidden, and disabled so that they are not sent. */
function showEquipmentTargets() {
  form.dataset.kind = form.elements.equipment.value === 'dumbbell' ? 'strength' : 'machine';
  for (const input of form.querySelectorAll('[data-only] input')) {
    input.disabled = input.closest('[data-only]').dataset.only !== form.dataset.kind;
  }
}

form.addEventListener('input', showEquipmentTargets);
showEquipmentTargets();
enableVideoUpload(form, form.querySelector('[data-video-upload]'));
