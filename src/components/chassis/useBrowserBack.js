/** On Android, the navigator and each modal already answer the system's Back. */
export default function useBrowserBack() {}
