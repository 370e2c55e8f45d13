import type { AlertPermission, SystemAlert, SystemAlerts } from '@/services';
import { lightColors, radius, type TextVariant, typography } from '@/theme';

const BANNER_DURATION_MS = 8000;

/** Set this localStorage key to `undetermined` or `denied` to preview those states. */
const PERMISSION_STORAGE_KEY = 'alert-permission';

function createLine(text: string, variant: TextVariant) {
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const line = Object.assign(document.createElement('div'), { textContent: text });
  Object.assign(line.style, { fontFamily, fontSize: `${fontSize}px`, lineHeight: `${lineHeight}px` });
  return line;
}

function createBanner({ title, body }: SystemAlert): HTMLElement {
  const banner = document.createElement('button');
  banner.dataset.testid = 'push-banner';
  banner.append(createLine(title, 'bodyStrong'), createLine(body, 'caption'));
  Object.assign(banner.style, {
    position: 'fixed',
    inset: '8px 0 auto',
    width: 'min(400px, 100% - 16px)',
    margin: 'auto',
    padding: '12px 16px',
    border: 'none',
    borderRadius: `${radius.tabBar}px`,
    background: lightColors.card,
    color: lightColors.text,
    boxShadow: `0 8px 32px ${lightColors.backdrop}`,
    textAlign: 'left',
    whiteSpace: 'pre-line',
    overflowWrap: 'anywhere',
    cursor: 'pointer',
  });
  return banner;
}

/** Stands in for the phone's notification centre with one tappable banner, which stays if the pointer is over it. */
export function createBannerAlerts(): SystemAlerts {
  const tapHandlers = new Set<(payload: unknown) => void>();
  const getPermission = async () => (localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'granted') as AlertPermission;
  let shownAlert: { id: string; banner: HTMLElement } | undefined;

  return {
    getPermission,

    async requestPermission() {
      localStorage.removeItem(PERMISSION_STORAGE_KEY);
      return 'granted';
    },

    async showAlert(alert) {
      if ((await getPermission()) !== 'granted') return;
      const banner = createBanner(alert);
      banner.addEventListener('click', () => {
        banner.remove();
        tapHandlers.forEach((handler) => handler(alert.payload));
      });
      shownAlert?.banner.remove();
      shownAlert = { id: alert.id, banner };
      document.body.append(banner);
      setTimeout(() => banner.matches(':hover') || banner.remove(), BANNER_DURATION_MS);
    },

    async dismissAlert(id) {
      if (shownAlert?.id === id) shownAlert.banner.remove();
    },

    dismissAllAlerts: async () => shownAlert?.banner.remove(),

    onTap(handler) {
      tapHandlers.add(handler);
      return () => void tapHandlers.delete(handler);
    },
  };
}
