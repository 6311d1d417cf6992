/* global cast */
/** Binds the view to Google's receiver framework. */
import { ReceiverView } from './ReceiverView.js';

/** @type {typeof import('../../../../src/services/castMessage').CAST_NAMESPACE} */
const CAST_NAMESPACE = 'urn:x-cast:app.homestretch.workout';

const context = cast.framework.CastReceiverContext.getInstance();
const view = new ReceiverView(() => context.stop());
context.addCustomMessageListener(CAST_NAMESPACE, (event) => view.showMessage(event.data));

const options = new cast.framework.CastReceiverOptions();
options.customNamespaces = { [CAST_NAMESPACE]: cast.framework.system.MessageType.JSON };
// The framework's timeout counts the time without media of its own player, which is never used.
options.disableIdleTimeout = true;
options.skipPlayersLoad = true;
// By default that player takes the page's first media element, which is the class video.
options.mediaElement = document.createElement('audio');
context.start(options);
