export { askToDelete } from './model/askToDelete';
export { SwipeToDelete } from './ui/SwipeToDelete';
