/** Brings a field and its message into view. The form's scroll follows the focus. */
export const reveal = (input) => input.focus();
