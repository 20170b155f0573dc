/** The driver's actions that record a receipt or feedback. */
import type { AppThunk } from '..';
import { findReceiptRefusal } from '../../domain/receipts';
import type { FeedbackCategory, FeedbackOutcome, ReceiptMode } from '../api';
import { buildAttemptDraft, buildProofDraft, requireNoRefusal } from './actionDrafts';
import { enqueueAction } from './enqueue';

type SaveThunk = AppThunk<Promise<string | undefined>>;

export type ReceiptEntry = {
  mode: ReceiptMode;
  receiverName: string;
  /** The temporary PNG of a signature, or JPEG of a slip. */
  imageUri?: string;
  code?: string;
  remark?: string;
};

export type FeedbackEntry = {
  category: FeedbackCategory;
  outcome: FeedbackOutcome;
  note: string;
  /** New temporary JPEGs. */
  photoUris: string[];
  /** The entries of the replaced feedback's `photo_keys` that stay. */
  keptPhotoKeys?: string[];
  undeliveredCodes: string[];
};

export function saveReceipt(stopId: string, { mode, receiverName, imageUri, code, remark }: ReceiptEntry): SaveThunk {
  return (dispatch, _getState, { adapters }) => {
    const extension = mode === 'signature' ? 'png' : 'jpeg';
    const images = imageUri ? [{ uri: imageUri, name: `${adapters.createId()}.${extension}` }] : [];
    const receipt = {
      mode,
      receiver_name: receiverName.trim(),
      image_key: images[0]?.name ?? null,
      code: code?.trim() || null,
      remark: remark?.trim() || null,
    };
    return dispatch(
      enqueueAction((state) => {
        const draft = buildProofDraft(state, stopId, { type: 'receipt', receipt });
        requireNoRefusal('receipt', findReceiptRefusal(receipt, draft.stop.allowed_receipt_modes));
        return { ...draft, images };
      }),
    );
  };
}

export function fileFeedback(stopId: string, entry: FeedbackEntry): SaveThunk {
  return (dispatch, getState, { adapters }) => {
    const { category, outcome, note, photoUris, keptPhotoKeys = [], undeliveredCodes } = entry;
    const images: { uri: string; name: string }[] = [];
    function addImage(uri: string): string {
      const name = `${adapters.createId()}.jpeg`;
      images.push({ uri, name });
      return name;
    }
    // A kept photo that is not uploaded yet is copied, because each item deletes its own files.
    const keptKeys = keptPhotoKeys.map((key) => {
      const localUri = adapters.files.getMediaUri(key);
      return getState().outbox.mediaKeys[key] ?? (localUri ? addImage(localUri) : key);
    });
    const photo_keys = [...keptKeys, ...photoUris.map(addImage)];
    const feedback = { category, outcome, note: note.trim(), photo_keys, undelivered_codes: undeliveredCodes };
    return dispatch(
      enqueueAction((state) => ({ ...buildProofDraft(state, stopId, { type: 'feedback', feedback }), images })),
    );
  };
}

export function withdrawFeedback(stopId: string): SaveThunk {
  return enqueueAction((state) => buildAttemptDraft(state, stopId, { type: 'feedback_withdrawn' }));
}
