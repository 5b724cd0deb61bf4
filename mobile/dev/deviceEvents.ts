import { createEmitter } from './emitter';

export const foregroundEvents = createEmitter<void>();
export const linkEvents = createEmitter<string>();
export const notificationPressEvents = createEmitter<string>();
