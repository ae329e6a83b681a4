.panel {
  --text-secondary: #55637a;
  --border: #e2e8f0;
  --surface: #fff;
  --surface-muted: #eef2f7;
  --primary: #12773a;
  --primary-tint: #dcf5e3;
  --danger: #c62828;
  --danger-tint: #fdeaea;
  --font-bold: 'Vazirmatn-Bold', sans-serif;

  display: flex;
  flex-direction: column;
  gap: 12px;
  width: min(740px, 100vw - 470px);
  height: min(844px, 100dvh - 32px);
  color: #1a202c;
  font:
    13px/1.6 'Vazirmatn-Regular',
    sans-serif;

  :where(h1, h2, p, ul, fieldset) {
    margin: 0;
    padding: 0;
    border: 0;
  }

  /* Layout */

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  h1 {
    font: 18px var(--font-bold);
  }

  h2 {
    font: 14px var(--font-bold);
  }

  [role='tablist'] {
    display: flex;
    padding: 3px;
    border-radius: 13px;
    background: var(--surface);
  }

  [role='tabpanel'] {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    gap: 12px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .column,
  section,
  li {
    display: flex;
    flex-direction: column;
  }

  .column {
    gap: 12px;
  }

  section {
    gap: 8px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--surface);
  }

  .hint {
    color: var(--text-secondary);
    font-size: 12px;
  }

  [role='alert'] {
    padding: 8px 10px;
    border-radius: 10px;
    color: var(--danger);
    background: var(--danger-tint);
    overflow-wrap: anywhere;
  }

  /* Lists */

  ul {
    max-height: var(--list-height, 156px);
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .tall-lists {
    --list-height: 55dvh;
  }

  li {
    gap: 4px;
    padding: 8px 0;
    border-top: 1px solid var(--border);
  }

  .entry-header {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    color: var(--text-secondary);
    font-size: 12px;
  }

  time {
    flex: none;
  }

  .entry-text {
    white-space: pre-line;
    overflow-wrap: anywhere;
    text-align: left;
    unicode-bidi: plaintext;
  }

  /* Controls */

  button,
  select,
  [type='text'] {
    padding: 5px 12px;
    border: 1px solid var(--border);
    border-radius: 10px;
    color: inherit;
    background: var(--surface);
    font: inherit;
  }

  button {
    flex: none;
    font-family: var(--font-bold);
    text-align: start;
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }

    &:disabled {
      opacity: 0.5;
      cursor: progress;
    }
  }

  small {
    display: block;
    color: var(--text-secondary);
    font:
      12px 'Vazirmatn-Regular',
      sans-serif;
  }

  [role='tab'] {
    padding-inline: 18px;
    border-color: transparent;
  }

  [aria-selected='true'],
  [aria-pressed='true'],
  .primary {
    border-color: transparent;
    color: var(--primary);
    background: var(--primary-tint);
  }

  .danger {
    border-color: transparent;
    color: var(--danger);
    background: var(--danger-tint);
  }

  .notification {
    background: var(--surface-muted);
  }

  .logins {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }

  .actions {
    display: flex;
    gap: 6px;
  }

  [type='text'] {
    flex: 1;
    min-width: 0;
  }

  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
  }

  select {
    width: 140px;
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px
      no-repeat var(--text-secondary);
    transition: background 150ms;
    appearance: none;
    cursor: pointer;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}
