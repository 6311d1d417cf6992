/** @import { CastMessage } from '../../../../src/services/castMessage' */
import { ClassVideo } from './ClassVideo.js';
import { renderIdle, renderOverlay, renderSummary } from './screens.js';
import { renderWorkout } from './workout.js';

/** A running workout sends a message every second, also during a pause. */
const STALE_TIMEOUT_MS = 6000;
const IDLE_TIMEOUT_MS = 300_000;

export class ReceiverView {
  /** @param {() => void} onIdleTimeout Called when no message has come for `IDLE_TIMEOUT_MS`. */
  constructor(onIdleTimeout) {
    this.onIdleTimeout = onIdleTimeout;
    this.root = /** @type {HTMLElement} */ (document.querySelector('main'));
    this.video = new ClassVideo(/** @type {HTMLVideoElement} */ (document.querySelector('video')));
    /** @type {number[]} */
    this.timerIds = [];
    this.showMessage({ type: 'idle' });
  }

  /** @param {CastMessage} message */
  showMessage(message) {
    this.timerIds.forEach((timerId) => clearTimeout(timerId));
    this.timerIds = [setTimeout(this.onIdleTimeout, IDLE_TIMEOUT_MS)];

    if (message.type !== 'workout') {
      this.video.synchronize(null, 0, false);
      this.setContent(message.type === 'summary' ? renderSummary(message) : renderIdle());
      return;
    }
    const { elapsedSec, pauseText, videoUrl } = message;
    const hasVideo = this.video.synchronize(videoUrl, elapsedSec, pauseText === null);
    const workout = renderWorkout(message, hasVideo);
    this.setContent(workout, pauseText && renderOverlay('pause', 'Paused', pauseText));

    const showStaleOverlay = () => {
      this.video.synchronize(videoUrl, elapsedSec, false);
      const text = 'Check that it’s on the same Wi-Fi as this TV.';
      this.setContent(workout, renderOverlay('phone', 'Waiting for your phone', text));
    };
    this.timerIds.push(setTimeout(showStaleOverlay, STALE_TIMEOUT_MS));
  }

  /**
   * @param {Element} screen
   * @param {Element | '' | null} [overlay]
   */
  setContent(screen, overlay) {
    this.root.textContent = '';
    this.root.append(screen, overlay || '');
  }
}
