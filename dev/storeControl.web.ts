import { DEV_STORE_COMMANDS } from './devBilling';

/** Adds a menu of store commands to the page when its URL has the `dev-store` query parameter. */
export function installStoreControl(): void {
  if (!new URLSearchParams(window.location.search).has('dev-store')) return;
  const menu = document.createElement('select');
  menu.ariaLabel = 'Dev store';
  menu.style.cssText = 'position: fixed; top: 4px; left: 4px; z-index: 1';
  menu.append(
    ...['Dev store', ...Object.keys(DEV_STORE_COMMANDS)].map((label) => new Option(label)),
  );
  menu.onchange = () => DEV_STORE_COMMANDS[menu.value]?.();
  document.body.append(menu);
}
