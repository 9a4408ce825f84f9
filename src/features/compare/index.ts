export { CompareButton } from './compare-button';
export { CompareLink } from './compare-link';
export { CompareScreen } from './compare-screen';
