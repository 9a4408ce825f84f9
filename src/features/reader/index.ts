export { ReaderScreen } from './reader-screen';
