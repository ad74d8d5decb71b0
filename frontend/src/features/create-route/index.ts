export { createDraft } from './model/drafts';
export { RepeatRoute } from './ui/RepeatRoute';
