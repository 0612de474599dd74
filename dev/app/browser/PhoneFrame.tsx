import type { CSSProperties, ReactNode } from 'react';

/**
 * Shows this page again at phone size, with `children` beside it. It takes an iframe, because the
 * app's modals and window measurements refer to the whole document.
 */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div style={styles.page}>
      <iframe
        title="Semestead"
        src={window.location.href}
        allow="geolocation"
        style={styles.phone}
      />
      <aside style={styles.panel}>{children}</aside>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    background: 'light-dark(#C9D2CF, #1B2422)',
  },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 48px)',
    border: '8px solid #060E0C',
    borderRadius: 36,
    boxShadow: '0 24px 60px rgba(6, 14, 12, 0.3)',
  },
  panel: { display: 'flex', width: 320, maxHeight: '90vh', borderRadius: 20, overflow: 'hidden' },
} satisfies Record<string, CSSProperties>;
