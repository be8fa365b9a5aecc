export function sendImage(png, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([png], { type: 'image/png' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
