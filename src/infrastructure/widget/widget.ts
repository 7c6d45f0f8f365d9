// SCAFFOLD
import type { Widget } from '../../domain/ports/widget';

export const widget: Widget = { requestUpdate: async () => {} };
