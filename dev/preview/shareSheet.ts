import type {ShareSheet} from '../../src/platform/Platform';

/** Shows the text in a dialog, from which the link can be copied. Escape cancels it. */
export const shareSheet: ShareSheet = {
  shareText(text) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.innerHTML = '<p></p><form method="dialog"><button value="done">Done</button></form>';
    dialog.firstChild?.appendChild(document.createTextNode(text));
    document.body.appendChild(dialog).showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'done' ? 'completed' : 'cancelled');
      };
    });
  },
};
