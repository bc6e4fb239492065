import type { Dialogs, MenuItem } from '../src/services/Services';

const WINDOW_MARGIN = 12;

function createTextElement(tagName: 'h2' | 'p', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Opens a modal <dialog> that closes on any click. preview.css holds the styles for `className`. */
function openDialog(className: 'menu' | 'alert', headings: HTMLElement[], items: MenuItem[]): HTMLDialogElement {
  const dialog = Object.assign(document.createElement('dialog'), {
    className,
    role: className === 'menu' ? 'menu' : 'alertdialog',
  });
  const buttons = items.map(({ label, isDestructive, isDisabled, onSelect }) =>
    Object.assign(document.createElement('button'), {
      textContent: label,
      role: className === 'menu' ? 'menuitem' : 'button',
      className: isDestructive ? 'destructive' : '',
      disabled: isDisabled,
      onclick: () => {
        dialog.close();
        onSelect();
      },
    }),
  );
  dialog.append(...headings, ...buttons);
  dialog.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}

/** Stands in for ActionSheetIOS and Alert, which react-native-web does not implement. */
export const dialogs: Dialogs = {
  showMenu({ title, items, anchor }) {
    const menu = openDialog('menu', title ? [createTextElement('p', title)] : [], items);
    const anchorFrame = anchor?.getBoundingClientRect();
    if (!anchorFrame) return;
    const left = Math.max(WINDOW_MARGIN, anchorFrame.right - menu.offsetWidth);
    const top = Math.min(anchorFrame.bottom, window.innerHeight - menu.offsetHeight - WINDOW_MARGIN);
    menu.style.margin = `${top}px 0 0 ${left}px`;
  },
  confirmAction: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      const alert = openDialog(
        'alert',
        [createTextElement('h2', title), createTextElement('p', message)],
        [
          { label: 'Cancel', onSelect: () => resolve(false) },
          { label: confirmLabel, isDestructive: true, onSelect: () => resolve(true) },
        ],
      );
      alert.addEventListener('close', () => resolve(false));
    }),
};
