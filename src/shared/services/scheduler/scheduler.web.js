import { createMemoryScheduler } from './memoryScheduler';

export const scheduler = createMemoryScheduler();
