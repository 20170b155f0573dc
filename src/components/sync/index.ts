export { LocationPermissionNotice } from './LocationPermissionNotice';
export { OfflineBanner } from './OfflineBanner';
export { OutboxImage } from './OutboxImage';
export { RoleChangePrompt } from './RoleChangePrompt';
