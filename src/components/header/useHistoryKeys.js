/** Only a browser reports a computer's keys. */
export default function useHistoryKeys() {}
