/** Shows `message` in the page until React mounts and replaces it. */
export function showStatusMessage(message: string): void {
  const paragraph = document.createElement('p');
  paragraph.role = 'status';
  paragraph.textContent = message;
  paragraph.style.cssText =
    'margin: auto; padding: 32px; font: 16px/1.5 system-ui; text-align: center';
  document.getElementById('root')?.replaceChildren(paragraph);
}
