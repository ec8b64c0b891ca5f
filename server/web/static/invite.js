const joinCode = document.getElementById('join-code');
const copyButton = document.getElementById('copy-code');

async function copyJoinCode() {
  try {
    await navigator.clipboard.writeText(joinCode.textContent);
    copyButton.textContent = 'Copied';
  } catch {
    // The browsers inside some messaging apps deny clipboard access.
    getSelection().selectAllChildren(joinCode);
    copyButton.textContent = 'Press and hold the code to copy';
  }
}

copyButton.addEventListener('click', copyJoinCode);
copyButton.hidden = false;
