export { LocationPermissionNotice } from './LocationPermissionNotice';
export { OfflineBanner } from './OfflineBanner';
export { ProofImage } from './ProofImage';
