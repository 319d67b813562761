import { create } from 'zustand';

/** The one dialog in which presets enter and leave the library. */
export const useTransferStore = create(() => ({
  /** 'menu', 'importing', 'report', 'unreadable', or null while the dialog is closed. */
  view: null,
  /** How far an import is. */
  percent: 0,
  /** What the last import did: see presetImport.js. */
  report: null,
}));

export const openShareMenu = () => useTransferStore.setState({ view: 'menu' });

export const openUnreadable = () => useTransferStore.setState({ view: 'unreadable' });

/** An import that is under way keeps the dialog. */
export function closeTransfer() {
  if (useTransferStore.getState().view !== 'importing') useTransferStore.setState({ view: null });
}
