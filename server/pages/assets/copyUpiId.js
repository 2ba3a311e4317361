/* eslint-env browser */
const upiId = document.getElementById('upi-id');
const copyButton = document.getElementById('copy-upi-id');

copyButton.addEventListener('click', async () => {
  // The selection lets the user copy by hand where the browser denies clipboard access.
  getSelection().selectAllChildren(upiId);
  await navigator.clipboard.writeText(upiId.textContent);
  copyButton.textContent = 'Copied';
});
