export { default } from './Plot';
