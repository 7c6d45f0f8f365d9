import { createContext } from 'react';

/** The SplitView pane that a component is in, or undefined when it fills the window. */
export const PaneContext = createContext<'list' | 'detail' | undefined>(undefined);
