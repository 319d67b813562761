export { renderInWorker as renderFile } from './renderInWorker.js';
