import { Hall } from './algorithms/hall.js';

export const ALGORITHMS = { hall: Hall };
