import { api } from './render-app';

export async function createPendingDm(creatorOptions = {}, body?: string) {
  const [seeker, creator] = await Promise.all([api.createSeeker(), api.createCreator(creatorOptions)]);
  return { seeker, creator, request: await api.sendDm(seeker, creator, body) };
}
