export { DocumentScreen } from './document-screen';
export { LibraryScreen } from './library-screen';
export { TableOfContents } from './table-of-contents';
export { useDocumentContents } from './use-document-contents';
