export function reveal(input) {
  input.focus({ preventScroll: true });
  input.scrollIntoView({ block: 'center' });
}
