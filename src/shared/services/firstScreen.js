import { create } from 'zustand';

/** True once the first screen is painted. Libraries that its text does not need load only then. */
export const useFirstScreenShown = create(() => false);
