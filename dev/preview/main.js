const MAX_PHONE_WIDTH = 600;

async function startPreview() {
  // The sign-in iframe keeps its cookies only on the host name of the dev servers.
  if (window.location.hostname === '127.0.0.1') {
    window.location.hostname = 'localhost';
    return;
  }

  // The desktop page loads this page again in a phone-size iframe, so that the
  // app's modals and window dimensions stay inside the phone.
  const container = document.getElementById('root');
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    const { renderDesktop } = await import('./desktop/renderDesktop.js');
    renderDesktop(container);
    return;
  }
  const { renderPhone } = await import('./phone/renderPhone.js');
  await renderPhone(container);
}

startPreview();
