import { bookCall, fetchUploadUrl, joinParties, sendDm, setRequestColumns } from '../production/user-actions';
import { startPartialUpload } from './uploads';

/** Sends a DM, and starts the upload of its reply without finishing it. */
export async function startUpload({ deployment, server, parties }) {
  const requestId = await sendDm(server, parties);
  return { requestId, ...(await startPartialUpload(deployment, await fetchUploadUrl(server, parties, requestId))) };
}

/** Books a call that starts now, and joins both parties to it. */
export async function startCall({ deployment, server, parties }) {
  const requestId = await bookCall(server, parties);
  await setRequestColumns(deployment, requestId, { callStart: new Date() });
  return { requestId, ...(await joinParties({ creator: server, seeker: server }, parties, requestId)) };
}
