export function sendImage(png) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([png], { type: 'image/png' }));
  link.download = 'workout-result.png';
  link.click();
  URL.revokeObjectURL(link.href);
}

// A download is the trainee's own file.
export function removeSentImage() {}
