export { NoteEditorScreen as default } from '../../../features/saved-items';
