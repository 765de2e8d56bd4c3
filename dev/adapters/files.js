function downloadBlob(blob, name) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function createFile({ name, mimeType }) {
  const parts = [];

  async function download() {
    downloadBlob(new Blob(parts, { type: mimeType }), name);
    return true;
  }

  return {
    async appendText(text) {
      parts.push(text);
    },
    async appendBase64(data) {
      parts.push(Uint8Array.from(atob(data), character => character.charCodeAt(0)));
    },
    save: download,
    share: download,
  };
}

async function readTextChunks(file, onChunk) {
  for await (const text of file.stream().pipeThrough(new TextDecoderStream())) {
    await onChunk(text);
  }
}

function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readText: () => file.text(),
        readTextChunks: onChunk => readTextChunks(file, onChunk),
      });
    };
    input.click();
  });
}

export const files = { createFile, pickFile };
