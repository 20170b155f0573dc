import type { ErrorCode, ReceiptInput, ReceiptMode } from '../store/api/generated';

const MIN_RECEIVER_NAME_LENGTH = 2;

export function isValidReceiptCode(code: string): boolean {
  return /^[0-9]{4,8}$/.test(code);
}

export function isValidReceiverName(name: string): boolean {
  // The server counts code points, where `length` would count UTF-16 units.
  return [...name.trim()].length >= MIN_RECEIVER_NAME_LENGTH;
}

/** Mirrors the server's `find_receipt_refusal`. */
export function findReceiptRefusal(receipt: ReceiptInput, allowedModes: readonly ReceiptMode[]): ErrorCode | undefined {
  if (!allowedModes.includes(receipt.mode)) return 'receipt_mode_not_allowed';
  if (receipt.mode === 'code') return isValidReceiptCode(receipt.code ?? '') ? undefined : 'invalid_receipt_code';
  if (!isValidReceiverName(receipt.receiver_name ?? '')) return 'receiver_name_required';
  return receipt.image_key ? undefined : 'receipt_image_required';
}
