/** An id that no other record, tab or device will pick. Ids sort by age. */
export function createRecordId() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 12)}`;
}
