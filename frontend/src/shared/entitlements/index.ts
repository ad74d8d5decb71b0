export { assertUnlocked } from './entitlements';
