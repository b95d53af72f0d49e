import { element } from './dom';
import { showSheet } from './sheet';

/** A page cannot open the browser's settings, so it says where they are. */
export function showSettingsHelp(): void {
  showSheet({
    heading: 'Allow it in your browser',
    content: element(
      'p',
      { className: 'message' },
      'Press the icon to the left of the address bar, switch the permission on for this site, then reload.',
    ),
    action: 'Reload',
    onAction: () => location.reload(),
  });
}
