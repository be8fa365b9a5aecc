// A browser has no home screen to put a widget on.
export function followWidget() {}
