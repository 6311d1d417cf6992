// Adds, duplicates and removes the rows of a list whose fields are named `<list>-<index>-<field>`.
const INDEXED_ATTRIBUTES = ['name', 'id', 'for', 'aria-describedby'];
const CONTROL_SELECTOR = 'input:not([type=hidden]), select';

function duplicateRow(row) {
  const copy = row.cloneNode(true);
  const sourceControls = row.querySelectorAll(CONTROL_SELECTOR);
  copy.querySelectorAll(CONTROL_SELECTOR).forEach((control, index) => {
    control.value = sourceControls[index].value;
    control.removeAttribute('aria-invalid');
    control.removeAttribute('aria-describedby');
  });
  copy.querySelectorAll('.error').forEach((error) => error.remove());
  return copy;
}

export function enableRowList(list) {
  const { rowList: listName, noun, minCount, maxCount } = list.dataset;
  const rows = list.querySelector('[data-rows]');
  const addButton = list.querySelector('[data-action=add]');
  const indexPattern = new RegExp(`^${listName}-\\d+`);

  function renumberRow(row, index) {
    row.ariaLabel = `${noun} ${index + 1}`;
    row.querySelector('[data-row-label]')?.replaceChildren(row.ariaLabel);
    for (const attribute of INDEXED_ATTRIBUTES) {
      for (const element of row.querySelectorAll(`[${attribute}]`)) {
        const value = element.getAttribute(attribute).replace(indexPattern, `${listName}-${index}`);
        element.setAttribute(attribute, value);
      }
    }
  }

  function updateRows() {
    const rowCount = rows.children.length;
    [...rows.children].forEach(renumberRow);
    for (const button of list.querySelectorAll('[data-action]')) {
      button.disabled =
        button.dataset.action === 'remove'
          ? rowCount <= Number(minCount)
          : rowCount >= Number(maxCount);
    }
  }

  /** Returns the row that takes the focus, if any. */
  function applyAction(action, row) {
    if (action === 'add') {
      rows.append(list.querySelector('template').content.cloneNode(true));
      return rows.lastElementChild;
    }
    if (action === 'duplicate') {
      row.after(duplicateRow(row));
      return row.nextElementSibling;
    }
    const adjacentRow = row.nextElementSibling ?? row.previousElementSibling;
    row.remove();
    return adjacentRow;
  }

  list.addEventListener('click', (event) => {
    const button = event.target.closest('[data-action]');
    if (!button) return;
    const focusedRow = applyAction(button.dataset.action, button.closest('.row'));
    updateRows();
    list.dispatchEvent(new Event('input', { bubbles: true }));
    (focusedRow?.querySelector(CONTROL_SELECTOR) ?? addButton).focus();
  });

  updateRows();
}
