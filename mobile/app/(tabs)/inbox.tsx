export { InboxScreen as default } from '../../src/components/inbox/InboxScreen';
