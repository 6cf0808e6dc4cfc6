export { default } from '../spots/Spots';
