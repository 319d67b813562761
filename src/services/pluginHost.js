/** The phone apps always run standalone. */
export const pluginHost = null;
