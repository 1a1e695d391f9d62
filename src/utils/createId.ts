export { v4 as createId } from 'uuid';
