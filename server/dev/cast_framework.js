/** Stands in for the part of Google's receiver framework that the receiver calls. */
const context = {
  addCustomMessageListener(namespace, listener) {
    window.addEventListener('message', ({ source, data }) => {
      if (source !== window.opener || data.namespace !== namespace) return;
      listener({ data: JSON.parse(data.json) });
    });
  },
  start(options) {
    context.mediaElement = options.mediaElement ?? document.querySelector('audio, video');
    // Unlike a TV, a browser plays no sound before the user has clicked in the window.
    document.querySelector('video').muted = true;
  },
  stop: () => window.close(),
};

window.cast = {
  framework: {
    CastReceiverContext: { getInstance: () => context },
    CastReceiverOptions: class {},
    system: { MessageType: { JSON: 'JSON' } },
  },
};
