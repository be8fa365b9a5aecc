// React Native Web's announceForAccessibility does nothing, so index.html holds a live region.
export function announce(message) {
  document.getElementById('announcer').textContent = message;
}
