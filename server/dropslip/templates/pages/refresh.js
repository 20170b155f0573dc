const REFRESH_INTERVAL_MS = 15_000;
const FIRST_SERVER_ERROR_STATUS = 500;

/** Replaces only the content, so that the scroll position stays and a lost connection keeps the last state. */
async function refreshContent() {
  const response = document.hidden ? null : await fetch(location.href).catch(() => null);
  if (!response || response.status >= FIRST_SERVER_ERROR_STATUS) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const [content, newContent] = [document.querySelector('main'), page.querySelector('main')];
  if (!newContent || content.isEqualNode(newContent)) return;
  content.replaceWith(newContent);
  document.title = page.title;
}

setInterval(refreshContent, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshContent);
