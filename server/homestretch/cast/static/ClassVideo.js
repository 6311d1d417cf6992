const MAX_DRIFT_SEC = 2;
/** Lets the video play on a slow connection, where each seek would cause the next drift. */
const MIN_SEEK_INTERVAL_MS = 15_000;
const RELOAD_INTERVAL_MS = 15_000;

/** Makes the video element follow the workout clock. The clock never waits for the video. */
export class ClassVideo {
  /** @param {HTMLVideoElement} element */
  constructor(element) {
    this.element = element;
    /** @type {string | null} */
    this.url = null;
    this.lastLoadMs = -Infinity;
    this.lastSeekMs = -Infinity;
  }

  /**
   * @param {string | null} url
   * @param {number} elapsedSec
   * @param {boolean} isRunning
   * @returns {boolean} False if there is no video, or it is loading, has failed or has ended.
   */
  synchronize(url, elapsedSec, isRunning) {
    const { element } = this;
    const nowMs = performance.now();
    const isReloadDue = element.error !== null && nowMs - this.lastLoadMs >= RELOAD_INTERVAL_MS;
    if (url !== this.url || isReloadDue) this.loadUrl(url);

    // `duration` is NaN until the metadata has loaded.
    const isVisible = url !== null && element.error === null && elapsedSec < element.duration;
    element.hidden = !isVisible;
    const hasDrifted = Math.abs(element.currentTime - elapsedSec) > MAX_DRIFT_SEC;
    if (isVisible && hasDrifted && nowMs - this.lastSeekMs >= MIN_SEEK_INTERVAL_MS) {
      this.lastSeekMs = nowMs;
      element.currentTime = elapsedSec;
    }

    // `play` would restart a video that has ended, and rejects when a pause interrupts it.
    if (!isVisible || !isRunning) element.pause();
    else if (element.paused && !element.ended) element.play().catch(() => undefined);
    return isVisible;
  }

  /** @param {string | null} url */
  loadUrl(url) {
    this.url = url;
    this.lastLoadMs = performance.now();
    this.lastSeekMs = -Infinity;
    if (url) this.element.src = url;
    else this.element.removeAttribute('src');
    this.element.load();
  }
}
