export { publishPublicKey } from './publishPublicKey';
