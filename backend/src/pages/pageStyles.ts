/** The app's design tokens, for the public pages. */
export const PAGE_STYLES = `
  @font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(/fonts/inter-latin-400.woff2); }
  @font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url(/fonts/inter-latin-700.woff2); }
  :root {
    color-scheme: dark;
    --background: #0F1115; --surface: #17191F; --surface-raised: #23252F; --border: #FFFFFF14;
    --primary: #06B6D4; --primary-tint: #22D3EE; --highlight: #7FFF00; --danger: #F87171; --secondary-text: #94A3B8;
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; justify-content: center; gap: 24px;
    max-width: 480px; min-height: 100dvh; margin: 0 auto; padding: 24px 20px 40px;
    background: var(--background); color: #FFF; overflow-wrap: anywhere;
    font: 15px/22px Inter, system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif;
  }
  header { display: flex; align-items: center; justify-content: center; gap: 6px; }
  header { font-size: 26px; font-weight: 700; letter-spacing: -1.1px; }
  main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
  h1 { font-size: clamp(22px, 7vw, 30px); line-height: 1.18; letter-spacing: -0.8px; }
  h2 { font-size: 18px; line-height: 24px; letter-spacing: -0.3px; }
  p, ol { color: var(--secondary-text); }
  ol { display: grid; gap: 4px; padding-left: 20px; }
  strong { color: #FFF; }
  a { color: var(--primary-tint); font-weight: 700; }
  .centered { text-align: center; text-wrap: balance; }
  .card { overflow: hidden; border: 1px solid var(--border); border-radius: 28px; background: var(--surface); }
  .content { position: relative; display: grid; gap: 12px; padding: 20px; }
  .cover { position: relative; margin-bottom: -48px; aspect-ratio: 5 / 4; }
  .cover img, .cover .artwork { position: absolute; width: 100%; height: 100%; object-fit: cover; }
  .artwork { background: radial-gradient(circle at 72% 52%, #FFF3C4 9%, #FCD34D80 9.5%, #FCD34D00 42%),
    linear-gradient(165deg, #2A2A96, #7C3AED 35%, #DB5A8C 62%, #F7A05C 85%); }
  .cover::after { content: ''; position: absolute; inset: 45% 0 -1px; }
  .cover::after { background: linear-gradient(#17191F00, var(--surface) 92%); }
  .badge {
    position: absolute; top: 16px; left: 16px; padding: 3px 12px; border-radius: 99px;
    background: #0F1115E0; font-size: 12px; font-weight: 700;
  }
  .badge.live { background: var(--highlight); color: var(--background); }
  .badge.cancelled { color: var(--danger); }
  .fact { display: flex; align-items: center; gap: 12px; font-size: 14px; line-height: 20px; }
  .fact strong { display: block; font-size: 16px; }
  .fact svg {
    flex: none; width: 44px; height: 44px; padding: 11px; border-radius: 14px; background: var(--surface-raised);
    fill: none; stroke: var(--primary-tint); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
  .buttons { display: flex; gap: 10px; }
  .content .buttons { margin-top: 8px; }
  .button { flex: 1; padding: 17px 12px; border-radius: 16px; font-size: 16px; font-weight: 700; }
  .button { text-align: center; text-decoration: none; }
  .button:active { transform: scale(0.98); }
  .button.primary { background: var(--primary); color: var(--background); }
  .button.secondary { background: var(--surface-raised); color: #FFF; }
`;
