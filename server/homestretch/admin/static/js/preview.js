// The server renders the preview, so that it parses the form by the same rules as a save.
const DEBOUNCE_DELAY_MS = 200;

export function enablePreview(form) {
  const preview = form.querySelector('[data-preview]');
  const connectionWarning = form.querySelector('[data-connection-warning]');
  let timer;
  let abortController;

  async function refreshPreview(signal) {
    try {
      const response = await fetch(form.dataset.previewUrl, {
        method: 'POST',
        body: new URLSearchParams(new FormData(form)),
        redirect: 'error',
        signal,
      });
      connectionWarning.hidden = response.ok;
      if (!response.ok) return;
      const html = await response.text();
      const { scrollTop } = preview.firstElementChild;
      preview.innerHTML = html;
      preview.firstElementChild.scrollTop = scrollTop;
    } catch {
      if (!signal.aborted) connectionWarning.hidden = false;
    }
  }

  function scheduleRefresh() {
    clearTimeout(timer);
    abortController?.abort();
    abortController = new AbortController();
    timer = setTimeout(refreshPreview, DEBOUNCE_DELAY_MS, abortController.signal);
  }

  form.addEventListener('input', scheduleRefresh);
  // Also reveals an expired sign-in before the editor presses Save.
  window.addEventListener('focus', scheduleRefresh);
}
