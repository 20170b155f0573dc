const NOTICE_ID = 'system-notice';
const VISIBLE_DURATION_MS = 8000;
const NOTICE_CSS = `
  position: fixed; top: 12px; left: 50%; transform: translateX(-50%); z-index: 10000; box-sizing: border-box;
  width: min(400px, calc(100% - 24px)); padding: 12px 16px; border-radius: 12px; overflow-wrap: anywhere;
  background: #1a1a2e; color: #fff; font: 13px/18px Inter_400Regular, sans-serif; pointer-events: none;
`;

/** Shows what the phone's own interface would do. Tests read `detail` from the test id `system-notice`. */
export function showSystemNotice(action: string, detail: string): void {
  document.getElementById(NOTICE_ID)?.remove();
  const detailElement = Object.assign(document.createElement('b'), { textContent: detail });
  detailElement.dataset.testid = NOTICE_ID;
  const notice = Object.assign(document.createElement('div'), { id: NOTICE_ID });
  notice.style.cssText = NOTICE_CSS;
  notice.append(`${action} `, detailElement);
  document.body.append(notice);
  setTimeout(() => notice.remove(), VISIBLE_DURATION_MS);
}
