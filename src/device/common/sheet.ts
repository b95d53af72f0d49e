import { element } from './dom';

interface Sheet {
  heading: string;
  content: HTMLElement;
  action: string;
  onAction(button: HTMLButtonElement): void;
  onClose?(): void;
}

/** The browser's stand-in for the phone's viewer and share sheet. Its styles are in public/index.html. */
export function showSheet({ heading, content, action, onAction, onClose }: Sheet): void {
  document.querySelector<HTMLDialogElement>('dialog.sheet[open]')?.close();

  const act = element('button', { className: 'main', onclick: () => onAction(act) }, action);
  const sheet = element(
    'dialog',
    { className: 'sheet', role: 'dialog', ariaLabel: heading },
    element('h1', {}, heading),
    element('div', { className: 'content', tabIndex: 0 }, content),
    element(
      'div',
      { className: 'actions' },
      element('button', { onclick: () => sheet.close() }, 'Close'),
      act,
    ),
  );
  sheet.addEventListener('close', () => {
    sheet.remove();
    onClose?.();
  });
  document.body.append(sheet);
  sheet.showModal();
  act.focus();
}
