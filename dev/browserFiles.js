// The file picker and the share sheet, as a browser's upload and download.

function pick() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, size: file.size, readBytes });
    };
    input.click();
  });
}

async function download({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return true;
}

export const browserFiles = {
  pick,
  share: download,
  canSaveToFolder: true,
  saveToFolder: download,
};
