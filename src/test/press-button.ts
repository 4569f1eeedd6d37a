export { pressButton } from './user-actions';
