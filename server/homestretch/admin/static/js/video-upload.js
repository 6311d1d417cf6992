const BYTES_PER_MB = 1_000_000;

export function enableVideoUpload(form, section) {
  const { uploadUrl, maxSizeMb } = section.dataset;
  const fileNameInput = form.elements.video_file_name;
  const fileInput = section.querySelector('[type=file]');
  const video = section.querySelector('video');
  const progress = section.querySelector('progress');
  const status = section.querySelector('[role=status]');
  const error = section.querySelector('[role=alert]');
  const cancelButton = section.querySelector('[data-action=cancel]');
  const removeButton = section.querySelector('[data-action=remove]');
  const messageByStatus = {
    401: 'You were signed out. Sign in again in a new tab, then choose the video here.',
    413: `That file is larger than ${Number(maxSizeMb).toLocaleString('en')} MB.`,
    415: "That file isn't an MP4 video. Export it as MP4 and choose it again.",
  };
  let activeRequest = null;

  function showState(statusText = '', errorText = '') {
    const hasVideo = fileNameInput.value !== '';
    const isUploading = activeRequest !== null;
    video.hidden = !hasVideo;
    progress.hidden = cancelButton.hidden = !isUploading;
    fileInput.parentElement.hidden = isUploading;
    removeButton.hidden = !hasVideo || isUploading;
    section.querySelector('[data-choose-label]').textContent = hasVideo
      ? 'Replace video'
      : 'Choose a video';
    status.textContent = statusText;
    error.textContent = errorText;
  }

  function setVideo(fileName) {
    fileNameInput.value = fileName;
    if (fileName) video.src = `/videos/${encodeURIComponent(fileName)}`;
    else video.pause();
  }

  function finishUpload(request) {
    activeRequest = null;
    if (request.status === 201) {
      setVideo(request.response.fileName);
      showState('Uploaded. Save the class to keep this video.');
    } else {
      showState(
        '',
        messageByStatus[request.status] ?? 'The upload failed. Choose the video again.',
      );
    }
  }

  // `fetch` does not report the progress of an upload.
  function startUpload(file) {
    const request = new XMLHttpRequest();
    request.open('POST', uploadUrl);
    request.responseType = 'json';
    request.setRequestHeader('X-CSRF-Token', form.elements.csrf_token.value);
    request.upload.onprogress = ({ loaded, total }) => {
      progress.value = loaded / total;
    };
    request.onload = request.onerror = () => finishUpload(request);
    request.send(file);
    activeRequest = request;
    progress.value = 0;
    showState(`Uploading ${file.name}…`);
  }

  fileInput.addEventListener('change', () => {
    const [file] = fileInput.files;
    if (!file) return;
    if (file.size > maxSizeMb * BYTES_PER_MB) showState('', messageByStatus[413]);
    else startUpload(file);
    fileInput.value = '';
  });

  cancelButton.addEventListener('click', () => {
    activeRequest.abort();
    activeRequest = null;
    showState('Upload cancelled.');
    fileInput.focus();
  });

  removeButton.addEventListener('click', () => {
    setVideo('');
    showState('Removed. Save the class to take the video away from members.');
    section.dispatchEvent(new Event('input', { bubbles: true }));
    fileInput.focus();
  });

  video.addEventListener('error', () => {
    error.textContent ||= "This browser can't play the video. Export it with H.264 and replace it.";
  });

  form.addEventListener('submit', (event) => {
    if (!activeRequest) return;
    event.preventDefault();
    error.textContent = 'Wait for the upload to finish, or cancel it, then save.';
    error.focus();
  });

  setVideo(fileNameInput.value);
  showState('', error.textContent);
}
