// Submits the import form in place. The chosen file stays in its input between the preview and
// the import, so the server stores no upload.
const form = document.getElementById('import-form');
const fileInput = form.elements.file;
const failureBanner = document.getElementById('import-failure');
const progress = document.getElementById('import-progress');

function getResultSection() {
  return document.getElementById('import-result');
}

async function submitForm(submitter) {
  const body = new FormData(form, submitter);
  form.inert = true;
  progress.hidden = false;
  failureBanner.hidden = true;
  getResultSection().ariaBusy = 'true';
  try {
    const response = await fetch(form.action, { method: 'POST', body });
    if (response.redirected) {
      window.location.assign(response.url);
      return;
    }
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    getResultSection().replaceChildren(
      ...page.getElementById('import-result').childNodes,
    );
  } catch {
    failureBanner.hidden = false;
  } finally {
    form.inert = false;
    progress.hidden = true;
    getResultSection().ariaBusy = 'false';
  }
}

form.addEventListener('submit', async event => {
  event.preventDefault();
  await submitForm(event.submitter);
  getResultSection().focus();
});

// Choosing the same file again fires no change event, although its content may have been corrected.
fileInput.addEventListener('click', () => {
  fileInput.value = '';
});

// Any change refreshes the preview, so the import button never acts on choices that were not shown.
form.addEventListener('change', async event => {
  if (event.target === fileInput) {
    getResultSection().replaceChildren();
  }
  const [file] = fileInput.files;
  const isTooLarge = file?.size > Number(fileInput.dataset.maxBytes);
  fileInput.setCustomValidity(
    isTooLarge ? fileInput.dataset.tooLargeMessage : '',
  );
  if (file && fileInput.reportValidity()) {
    await submitForm();
    document.getElementById(event.target.id)?.focus();
  }
});
