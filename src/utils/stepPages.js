export const PAGE_STEPS = 16;

export const pageOf = (index) => Math.floor(index / PAGE_STEPS);

/** The step in the same column as `index`, on `page`. */
export const onPage = (index, page) => page * PAGE_STEPS + (index % PAGE_STEPS);
