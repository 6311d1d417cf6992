const form = document.querySelector('form.editor');

/** Shows the chosen workout in its cell. The value of a free workout is its equipment. */
function showWorkout(day) {
  const [option] = day.querySelector('.day-picker select').selectedOptions;
  const { title, detail, equipment } = option.dataset;
  const icon = day.querySelector('use');
  day.dataset.equipment = equipment;
  icon.setAttribute('href', icon.getAttribute('href').replace(/#.*/, `#${equipment || 'add'}`));
  day.querySelector('[data-day-title]').textContent = title;
  day.querySelector('[data-day-detail]').textContent = detail;
  day.querySelector('.day-target').hidden = !equipment || option.value !== equipment;
}

function showWorkouts() {
  form.querySelectorAll('.day').forEach(showWorkout);
}

form.addEventListener('input', showWorkouts);
showWorkouts();
