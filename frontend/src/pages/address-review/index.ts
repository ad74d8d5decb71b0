export { AddressReviewPage } from './ui/AddressReviewPage';
